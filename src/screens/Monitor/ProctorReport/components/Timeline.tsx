import Camera from 'lucide-react-native/icons/camera';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import {
  ListRow,
  RemoteImage,
  RowGroup,
  SectionHeader,
  type ListRowProps,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { capitalizeFirst, formatCount, joinDetails } from '../../../../utils/text';
import { EVENT_LABELS } from '../../monitorRows';

const EVENT_ICONS = {
  selfie: { icon: Camera, tone: 'info' },
  app_background: { icon: LogOut, tone: 'warning' },
  face_missing: { icon: ScanFace, tone: 'warning' },
  multiple_faces: { icon: Users, tone: 'warning' },
  rooted_device: { icon: Smartphone, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'neutral' },
} as const;

interface Entry extends ListRowProps {
  id: string;
  at: string;
}

function describeEvent({ id, at, type, imageUrl }: Schemas['ProctorEventResponse']): Entry {
  const trailing = imageUrl && (
    <View style={styles.thumbnail}>
      <RemoteImage url={imageUrl} label={EVENT_LABELS[type]} maxHeight={72} />
    </View>
  );
  return { id, at, title: EVENT_LABELS[type], ...EVENT_ICONS[type], trailing };
}

function describeReadmission({
  id,
  at,
  teacherName,
  extraMinutes,
}: Schemas['ReadmissionResponse']): Entry {
  const subtitle = extraMinutes > 0 ? formatCount(extraMinutes, 'extra minute') : undefined;
  return {
    id,
    at,
    title: `Readmitted by ${teacherName}`,
    subtitle,
    icon: LockOpen,
    tone: 'success',
  };
}

export function Timeline({ report }: { report: Schemas['ProctorReport'] }) {
  const { formatDateTime } = useFormatters();
  const entries = [
    ...report.events.map(describeEvent),
    ...report.readmissions.map(describeReadmission),
  ].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  return (
    <>
      <SectionHeader title="Timeline" />
      <RowGroup>
        {entries.length === 0 && (
          <ListRow title="Nothing yet" subtitle="Connection losses and readmits appear here." />
        )}
        {entries.map(({ id, at, subtitle, ...row }) => (
          <ListRow
            key={id}
            {...row}
            subtitle={joinDetails(capitalizeFirst(formatDateTime(at)), subtitle)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 60 } });
