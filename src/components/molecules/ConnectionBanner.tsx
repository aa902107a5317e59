import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { useConnectionStatus } from '../../context/ConnectionContext';
import { spacing, tones } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';

export function ConnectionBanner() {
  const status = useConnectionStatus();
  if (status === 'online') {
    return null;
  }
  return (
    <Row justify="center" aria-live="polite" style={styles.banner}>
      <Icon icon={CloudOff} color="warning" size={15} />
      <AppText variant="badge" color="warning">
        {status === 'offline' ? 'You’re offline' : 'Reconnecting to your institute…'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, backgroundColor: tones.warning.fill },
});
