import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useCachedImage } from '../../api/images';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { ImageViewer } from '../organisms/ImageViewer';

interface Props {
  /** A server path, such as "/images/…". */
  url: string;
  label: string;
  maxHeight?: number;
  /** Turn this off inside another control. */
  isZoomable?: boolean;
}

export function RemoteImage({ url, label, maxHeight = 420, isZoomable = true }: Props) {
  const { data, isError, isFetching, refetch } = useCachedImage(url);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (!data) {
    const hasFailed = isError && !isFetching;
    const placeholder = (
      <View style={[styles.placeholder, { maxHeight }]}>
        {hasFailed ? (
          <Icon icon={ImageOff} color="textSecondary" />
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
        )}
        {hasFailed && isZoomable && (
          <AppText variant="caption" color="textSecondary" align="center">
            Picture not loaded. Tap to try again.
          </AppText>
        )}
      </View>
    );
    return hasFailed && isZoomable ? (
      <Touchable onPress={refetch}>{placeholder}</Touchable>
    ) : (
      placeholder
    );
  }

  const image = (
    <Image
      source={{ uri: data.uri }}
      aria-label={label}
      resizeMode="contain"
      style={[styles.image, { aspectRatio: data.aspectRatio, maxHeight }]}
    />
  );
  if (!isZoomable) {
    return image;
  }
  return (
    <>
      <Touchable aria-label={`Enlarge: ${label}`} onPress={() => setIsViewerOpen(true)}>
        {image}
      </Touchable>
      {isViewerOpen && (
        <ImageViewer uri={data.uri} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', alignSelf: 'center', borderRadius: radii.marker },
  placeholder: {
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.marker,
    backgroundColor: colors.fill,
  },
});
