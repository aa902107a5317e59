import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { colors, radii, tones } from '../../../theme';
import { STATUS_STYLES } from '../statusStyles';

interface Props {
  status: Schemas['ExamStatus'];
  isOnDark?: boolean;
}

/** Each status has its own shape as well as its colour. */
export function StatusMark({ status, isOnDark }: Props) {
  const color = isOnDark ? colors.accentSoft : tones[STATUS_STYLES[status].tone].text;
  const colorStyle = status === 'draft' ? { borderColor: color } : { backgroundColor: color };
  return <View style={[styles[status], colorStyle]} />;
}

const styles = StyleSheet.create({
  scheduled: { width: 6, height: 6, borderRadius: radii.pill },
  open: { width: 6, height: 6, borderRadius: 1, transform: [{ rotate: '45deg' }] },
  closed: { width: 8, height: 3, borderRadius: radii.pill },
  draft: { width: 7, height: 7, borderWidth: 1.5, borderRadius: radii.pill },
});
