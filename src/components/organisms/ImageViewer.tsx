import X from 'lucide-react-native/icons/x';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';
import { ZoomableImage } from './ZoomableImage';

interface Props {
  uri: string;
  label: string;
  onClose(): void;
}

export function ImageViewer({ uri, label, onClose }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="flex-end" style={styles.toolbar}>
          <IconButton icon={X} label="Close" tone="onDark" onPress={onClose} />
        </Row>
        <ZoomableImage uri={uri} label={label} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.dark },
  toolbar: { padding: spacing.lg },
});
