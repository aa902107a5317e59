import type { PropsWithChildren } from 'react';
import type { LiveClass } from '../../../api/liveClasses';
import { Badge, HeroCard, HeroHeading, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { capitalizeFirst, joinDetails } from '../../../utils/text';
import { getStatusBadge } from '../classStatus';

export function ClassHero({ liveClass, children }: PropsWithChildren<{ liveClass: LiveClass }>) {
  const now = useServerNow();
  const { formatWindow } = useFormatters();
  const lines = [
    capitalizeFirst(formatWindow(liveClass.startsAt, liveClass.endsAt)),
    joinDetails(liveClass.teacherName, liveClass.classroomName),
  ];
  return (
    <HeroCard>
      <Row canWrap>
        <Badge tone="accent" {...getStatusBadge(liveClass, now)} />
        {liveClass.subjectName ? <Badge label={liveClass.subjectName} tone="onDark" /> : null}
      </Row>
      <HeroHeading title={liveClass.title} message={lines.join('\n')} />
      {children}
    </HeroCard>
  );
}
