import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../../../api/questionImports';
import { AppText, Badge, Column, Icon, RemoteImage, RichText, Row } from '../../../../components';
import { colors, radii, spacing, tones } from '../../../../theme';
import { getOptionLabel, getOptionLetter } from '../../../../utils/text';

function OptionChips({ draft }: { draft: Draft }) {
  return (
    <Row canWrap gap="xs">
      {draft.options.map(({ id, text, imageUrl }, index) => {
        const isCorrect = draft.correct.includes(id);
        const color = isCorrect ? 'success' : 'primary';
        const letter = getOptionLetter(index);
        return (
          <Column
            key={id}
            gap="xs"
            style={[
              styles.chip,
              isCorrect && styles.correctChip,
              imageUrl !== null && styles.pictureChip,
            ]}
          >
            <Row gap="xs">
              {isCorrect && <Icon icon={Check} color="success" size={14} />}
              <AppText
                variant="label"
                color={color}
                aria-label={isCorrect ? `Correct: ${letter}` : letter}
              >
                {letter}
              </AppText>
              <View style={styles.optionText}>
                <RichText text={text} color={color} />
              </View>
            </Row>
            {imageUrl && (
              <RemoteImage url={imageUrl} label={`Picture for option ${letter}`} maxHeight={90} />
            )}
          </Column>
        );
      })}
    </Row>
  );
}

function formatAnswer({ type, options, correct, hasDigitLabels }: Draft): string {
  const labels = options.flatMap(({ id }, index) =>
    correct.includes(id) ? getOptionLabel(index, hasDigitLabels) : [],
  );
  return (type === 'numeric' ? correct : labels).join(', ');
}

export function DraftContent({ draft, showsAnswer }: { draft: Draft; showsAnswer: boolean }) {
  const { isPrinted, imageUrl } = draft;
  const showsOptions = !isPrinted && draft.options.length > 0;
  return (
    <>
      {!isPrinted && <RichText text={draft.text} variant="input" />}
      {imageUrl && (
        <View style={styles.picture}>
          <RemoteImage
            url={imageUrl}
            label={isPrinted ? 'The question as printed' : 'Picture for this question'}
            maxHeight={isPrinted ? 520 : 150}
          />
        </View>
      )}
      {showsOptions && <OptionChips draft={draft} />}
      {showsAnswer && !showsOptions && draft.correct.length > 0 && (
        <Row>
          <Badge label={`Answer ${formatAnswer(draft)}`} tone="success" icon={Check} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  correctChip: { backgroundColor: tones.success.fill },
  pictureChip: { width: '49%', paddingBottom: 10 },
  optionText: { flexShrink: 1 },
});
