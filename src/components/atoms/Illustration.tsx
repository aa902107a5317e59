import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { Icon } from './Icon';

/** A chalkboard on an easel, with `icon` drawn on it. */
export function Illustration({ icon }: { icon: LucideIcon }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={168} height={136} style={styles.drawing}>
        <Circle cx={84} cy={68} r={66} fill={colors.selectedFill} />
        <Path
          d="M60 96l-8 30M108 96l8 30"
          stroke={colors.controlBorder}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Rect x={32} y={24} width={104} height={74} rx={14} fill={colors.primary} />
        <Rect x={26} y={93} width={116} height={8} rx={4} fill={colors.accent} />
        <Rect x={108} y={87} width={16} height={5} rx={2.5} fill={colors.onDark} />
        <Path
          d="M152 18v12M146 24h12"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={12} cy={58} r={4} fill={colors.onDarkSecondary} />
      </Svg>
      <Icon icon={icon} color="accentSoft" size={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 168, height: 136, alignItems: 'center', paddingTop: 40 },
  drawing: { position: 'absolute', top: 0 },
});
