import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { colors, type ColorName } from '../../theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon that never shrinks. The text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
