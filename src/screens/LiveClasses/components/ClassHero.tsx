import type { PropsWithChildren } from 'react';
import type { LiveClass } from '../../../api/liveClasses';
import { AppText, Badge, Column, HeroCard, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { capitalizeFirst, joinDetails } from '../../../utils/text';
import { getStatusBadge } from '../classStatus';

export function ClassHero({ liveClass, children }: PropsWithChildren<{ liveClass: LiveClass }>) {
  const now = useServerNow();
  const { formatWindow } = useFormatters();
  return (
    <HeroCard>
      <Row canWrap>
        <Badge tone="accent" {...getStatusBadge(liveClass, now)} />
        {liveClass.subjectName ? <Badge label={liveClass.subjectName} tone="onDark" /> : null}
      </Row>
      <Column gap="xs">
        <AppText variant="title" color="onDark">
          {liveClass.title}
        </AppText>
        <AppText color="onDarkSecondary">
          {capitalizeFirst(formatWindow(liveClass.startsAt, liveClass.endsAt))}
          {'\n'}
          {joinDetails(liveClass.teacherName, liveClass.classroomName)}
        </AppText>
      </Column>
      {children}
    </HeroCard>
  );
}
