import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../theme';

export function IconTile({ icon: Glyph, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Glyph color={tones[tone].text} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
