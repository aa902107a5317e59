import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon } from './Icon';

/** The box of a checkbox or the circle of a radio button. Its parent is the control. */
export function SelectionMark({ isSelected, isRound }: { isSelected: boolean; isRound?: boolean }) {
  return (
    <View style={[styles.mark, isRound && styles.round, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onDark" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 7,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radii.pill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
