import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> &
  Pick<ViewProps, 'style'> & { onPress?(): unknown };

/** A Pressable with the app's press feedback. `onPress` receives no event. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => {
        onPress?.();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
