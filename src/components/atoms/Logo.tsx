import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Path
        d="M18 30l9 9 19-22M18 48h28"
        fill="none"
        stroke={colors.text}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
