import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import { ListRow, RowGroup } from '../../../../components';

export function ProctoringDisclosure() {
  return (
    <RowGroup>
      <ListRow
        icon={Camera}
        tone="info"
        title="What is recorded"
        subtitle="A selfie, and a photo if your face is missing or someone joins you. Also when you leave the app or go offline, and if the phone is rooted. No video or sound."
      />
      <ListRow
        icon={Eye}
        tone="info"
        title="Who sees it"
        subtitle="Only your teachers and management. Photos are deleted after 90 days, except one selfie kept to recognise you."
      />
    </RowGroup>
  );
}
