import { Badge, Row } from '../../../components';
import { listFlagBadges, type MonitorRow } from '../monitorRows';

export function FlagBadges({ row }: { row: MonitorRow }) {
  return (
    <Row canWrap gap="xs" isFlexible>
      {listFlagBadges(row).map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
