import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

export function TextButton({ label, onPress, color = 'link' }: Action & { color?: ColorName }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
