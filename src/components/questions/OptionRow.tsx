import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { colors, radii, spacing, tones } from '../../theme';
import { getOptionLetter } from '../../utils/text';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Column } from '../atoms/Layout';
import { RichText } from '../atoms/RichText';
import { Touchable } from '../atoms/Touchable';
import { RemoteImage } from '../molecules/RemoteImage';

// A selected option is navy, because green means correct.
const APPEARANCES = {
  plain: { marker: colors.fill, borderColor: colors.border, backgroundColor: colors.card },
  selected: {
    marker: colors.primary,
    borderColor: colors.primary,
    backgroundColor: colors.selectedFill,
  },
  correct: {
    marker: colors.success,
    borderColor: colors.success,
    backgroundColor: tones.success.fill,
  },
  wrong: { marker: colors.danger, borderColor: colors.danger, backgroundColor: tones.danger.fill },
};

interface MarkerProps {
  index: number;
  isMultiple: boolean;
  appearance: keyof typeof APPEARANCES;
}

export function OptionMarker({ index, isMultiple, appearance }: MarkerProps) {
  return (
    <View
      style={[
        styles.marker,
        isMultiple && styles.squareMarker,
        { backgroundColor: APPEARANCES[appearance].marker },
      ]}
    >
      <AppText
        variant="label"
        color={appearance === 'plain' ? 'text' : 'onDark'}
        allowFontScaling={false}
      >
        {getOptionLetter(index)}
      </AppText>
    </View>
  );
}

interface Props extends MarkerProps {
  option: Schemas['StudentOption'];
  /** A line under the text, such as "Your answer". */
  note?: string;
  onPress?(): void;
}

export function OptionRow({ option, note, onPress, ...markerProps }: Props) {
  const { index, isMultiple, appearance } = markerProps;
  const { borderColor, backgroundColor } = APPEARANCES[appearance];
  const isSelected = appearance === 'selected';
  const content = (
    <View style={styles.content}>
      <OptionMarker {...markerProps} />
      <Column gap="xxs" isFlexible>
        <RichText text={option.text} variant="input" />
        {note ? <AppText variant="badge">{note}</AppText> : null}
      </Column>
      {isSelected && <Icon icon={Check} />}
    </View>
  );
  return (
    <View style={[styles.option, { borderColor, backgroundColor }]}>
      {onPress ? (
        <Touchable
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={isSelected}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {option.imageUrl && (
        <View style={styles.image}>
          <RemoteImage
            url={option.imageUrl}
            label={`Picture for option ${getOptionLetter(index)}`}
            maxHeight={160}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: radii.control },
  content: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  image: { paddingHorizontal: 14, paddingBottom: spacing.md },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  squareMarker: { borderRadius: radii.marker },
});
