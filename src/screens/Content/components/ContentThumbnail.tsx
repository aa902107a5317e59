import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useCachedImage } from '../../../api/images';
import type { Schemas } from '../../../api/types';
import { Gradient, Icon } from '../../../components';
import { useSubjectColor } from '../../../hooks/useSubjectColor';
import { colors, radii, spacing } from '../../../theme';
import { CONTENT_KINDS } from '../contentText';

const CORNER_ICON_SIZE = 13;

function ThumbnailImage({ url }: { url: string }) {
  const { data } = useCachedImage(url);
  return data && <Image source={{ uri: data.uri }} style={StyleSheet.absoluteFill} />;
}

interface Props extends Pick<ViewProps, 'style'> {
  content: Schemas['ContentSummary'];
  iconSize?: number;
}

/** The content's picture, or its subject's colour, under the icon of its kind. */
export function ContentThumbnail({ content, iconSize = 16, style = styles.rowSize }: Props) {
  const getSubjectColor = useSubjectColor();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Gradient startColor={getSubjectColor(content.subject.name)} />
      {content.thumbnailUrl && <ThumbnailImage url={content.thumbnailUrl} />}
      <View
        style={[styles.disc, content.thumbnailUrl ? styles.cornerDisc : { padding: iconSize / 2 }]}
      >
        <Icon
          icon={CONTENT_KINDS[content.kind].icon}
          color="onDark"
          size={content.thumbnailUrl ? CORNER_ICON_SIZE : iconSize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  rowSize: { width: 92, height: 56, borderRadius: radii.control },
  disc: { borderRadius: radii.pill, backgroundColor: colors.onDarkFill },
  cornerDisc: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    backgroundColor: colors.dark,
  },
});
