import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCachedImage } from '../../../../api/images';
import type { Schemas } from '../../../../api/types';
import { AppText, Button, Column, ZoomableImage } from '../../../../components';
import { colors } from '../../../../theme';
import { useViewTracking } from '../hooks/useViewTracking';

interface Props {
  content: Schemas['ContentSummary'];
  localUri?: string;
}

function RemotePicture({ content }: Props) {
  const { data, isFetching, isError, refetch } = useCachedImage(content.url);
  if (data) {
    return <ZoomableImage uri={data.uri} label={content.title} />;
  }
  return (
    <Column align="center" justify="center" isFlexible>
      {isError && !isFetching ? (
        <>
          <AppText variant="heading" color="onDark" role="alert">
            Couldn’t load this picture
          </AppText>
          <Button label="Try again" variant="accent" onPress={refetch} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      )}
    </Column>
  );
}

export function PictureView({ content, localUri }: Props) {
  useViewTracking(content.id);
  return (
    <View style={styles.view}>
      {localUri ? (
        <ZoomableImage uri={localUri} label={content.title} />
      ) : (
        <RemotePicture content={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { height: '62%', backgroundColor: colors.dark } });
