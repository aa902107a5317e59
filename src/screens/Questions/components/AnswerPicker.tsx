import { StyleSheet } from 'react-native';
import { AppText, Row, Touchable } from '../../../components';
import { colors, radii, sizes } from '../../../theme';
import { toggleItem } from '../../../utils/arrays';
import { getOptionLabel } from '../../../utils/text';

interface Props {
  options: { id: string }[];
  correct: string[];
  isMultiple: boolean;
  /** Shows 1, 2, 3 instead of A, B, C, to match a printed question. */
  hasDigitLabels: boolean;
  onChange(correct: string[]): void;
}

export function AnswerPicker({ options, correct, isMultiple, hasDigitLabels, onChange }: Props) {
  return (
    <Row canWrap justify="space-between">
      <AppText variant="label">{isMultiple ? 'Correct answers' : 'Correct answer'}</AppText>
      <Row canWrap gap="xs" style={styles.choices}>
        {options.map(({ id }, index) => {
          const label = getOptionLabel(index, hasDigitLabels);
          const isCorrect = correct.includes(id);
          return (
            <Touchable
              key={id}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-label={`Mark option ${label} correct`}
              aria-checked={isCorrect}
              onPress={() => onChange(isMultiple ? toggleItem(correct, id) : [id])}
              style={[styles.choice, !isMultiple && styles.round, isCorrect && styles.correct]}
            >
              <AppText variant="strong" color={isCorrect ? 'onDark' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { maxWidth: '100%' },
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  round: { borderRadius: radii.pill },
  correct: { backgroundColor: colors.success },
});
