import Smartphone from 'lucide-react-native/icons/smartphone';
import { getCodeMessage } from '../../../../api/errorMessages';
import { EmptyState, Header, Screen, ScrollBody } from '../../../../components';

export const OTHER_DEVICE_CODE = 'attempt_on_other_device';

export function OtherDeviceView({ onRetry }: { onRetry(): unknown }) {
  return (
    <Screen header={<Header title="Proctored test" isDark />}>
      <ScrollBody>
        <EmptyState
          icon={Smartphone}
          title="Ask your teacher"
          message={getCodeMessage(OTHER_DEVICE_CODE)}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollBody>
    </Screen>
  );
}
