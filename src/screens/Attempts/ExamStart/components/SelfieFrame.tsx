import ScanFace from 'lucide-react-native/icons/scan-face';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { Badge, Gradient, type BadgeProps } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../../../theme';

function describeFaceCount(faceCount: number | undefined): BadgeProps {
  switch (faceCount) {
    case undefined:
      return { label: 'Looking for your face…' };
    case 0:
      return { label: 'No face found', tone: 'warning' };
    case 1:
      return { label: 'One face found', tone: 'accent' };
    default:
      return { label: `${faceCount} faces found`, tone: 'warning' };
  }
}

/** Draws the face guide and the face count over the camera, which is its child. */
export function SelfieFrame({
  faceCount,
  children,
}: PropsWithChildren<{ faceCount: number | undefined }>) {
  const badge = describeFaceCount(faceCount);
  useAnnouncement(badge.label);
  return (
    <View style={styles.frame}>
      <Gradient />
      {children}
      <View aria-hidden>
        <Svg width={164} height={204}>
          <Ellipse
            cx={82}
            cy={104}
            rx={80}
            ry={98}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
          />
        </Svg>
      </View>
      <Badge icon={ScanFace} {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 290,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
});
