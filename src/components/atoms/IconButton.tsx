import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, tones, type Tone } from '../../theme';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: LucideIcon;
  tone?: Tone;
  isSquare?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  tone = 'neutral',
  isSquare,
  isBusy,
  isDisabled,
}: Props) {
  const { fill, text } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill },
        isSquare && styles.square,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? <ActivityIndicator color={text} /> : <Glyph color={text} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  square: { borderRadius: radii.control },
  disabled: { opacity: 0.4 },
});
