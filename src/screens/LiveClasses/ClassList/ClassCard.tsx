import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { LiveClass } from '../../../api/liveClasses';
import { Badge, Button, Column, Row, ScheduleCard } from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { joinDetails } from '../../../utils/text';
import { getOwnAttendanceBadge, getStatusBadge, isPastClass } from '../classStatus';
import { ClassHero } from '../components/ClassHero';
import { EnterClassButton } from '../components/EnterClassButton';

/** With `isFeatured`, a live class is the screen's hero card. */
export function ClassCard({
  liveClass,
  isFeatured,
}: {
  liveClass: LiveClass;
  isFeatured: boolean;
}) {
  const navigation = useNavigation();
  const now = useServerNow();
  const { formatWindow } = useFormatters();
  const isStaff = useSession().member.role !== 'student';
  const isPast = isPastClass(liveClass, now);
  const ownBadge = isPast ? getOwnAttendanceBadge(liveClass) : undefined;
  const canOpen = isStaff || !isPast;
  const openClass = () =>
    navigation.navigate(isStaff ? 'LiveClassDetail' : 'LiveClassRoom', {
      liveClassId: liveClass.id,
    });

  if (isFeatured && liveClass.status === 'live') {
    return (
      <ClassHero liveClass={liveClass}>
        <Row>
          {isStaff && <Button label="Attendance" variant="onDark" onPress={openClass} />}
          <Column isFlexible>
            <EnterClassButton liveClass={liveClass} />
          </Column>
        </Row>
      </ClassHero>
    );
  }
  return (
    <ScheduleCard
      badges={
        <Row canWrap>
          <Badge {...(ownBadge ?? getStatusBadge(liveClass, now))} />
          {liveClass.subjectName ? <Badge label={liveClass.subjectName} tone="info" /> : null}
          {liveClass.seriesId !== null && !isPast && <Badge label="Weekly" icon={Repeat} />}
        </Row>
      }
      title={liveClass.title}
      windowText={formatWindow(liveClass.startsAt, liveClass.endsAt)}
      details={joinDetails(
        liveClass.teacherName,
        liveClass.classroomName,
        isStaff &&
          liveClass.status !== 'scheduled' &&
          `${liveClass.joinedCount} of ${liveClass.rosterCount} joined`,
      )}
      onPress={canOpen ? openClass : undefined}
    />
  );
}
