import type { PropsWithChildren } from 'react';
import type { Schemas } from '../../../api/types';
import { AppText, Avatar, Badge, Column, HeroCard, Row } from '../../../components';
import { ROLE_LABELS } from '../../../config/roles';
import { formatPhoneNumber } from '../../../utils/phoneNumbers';

/** A member's name, contacts and role. Children are further badges. */
export function MemberHero({
  member,
  children,
}: PropsWithChildren<{ member: Schemas['MemberResponse'] }>) {
  return (
    <HeroCard>
      <Row gap="lg">
        <Avatar name={member.name} tone="accent" size={60} />
        <Column gap="xxs" isFlexible>
          <AppText variant="title" color="onDark">
            {member.name}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary" selectable>
            {[member.email, member.phone && formatPhoneNumber(member.phone)]
              .filter(Boolean)
              .join('\n')}
          </AppText>
        </Column>
      </Row>
      <Row canWrap>
        <Badge label={ROLE_LABELS[member.role]} tone="accent" />
        {children}
      </Row>
    </HeroCard>
  );
}
