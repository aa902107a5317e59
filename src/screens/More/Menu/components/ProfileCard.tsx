import { AppText, Avatar, Badge, Column, HeroCard, Row } from '../../../../components';
import { ROLE_LABELS } from '../../../../config/roles';
import { useSession } from '../../../../context/MemberContext';

export function ProfileCard() {
  const { member, institute } = useSession();
  return (
    <HeroCard>
      <Row gap="lg">
        <Avatar name={member.name} tone="accent" size={60} />
        <Column gap="xxs" isFlexible>
          <AppText variant="title" color="onDark">
            {member.name}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary">
            {[member.email, member.phone].filter(Boolean).join('\n')}
          </AppText>
        </Column>
      </Row>
      <Row canWrap>
        <Badge label={ROLE_LABELS[member.role]} tone="accent" />
        <Badge label={institute.name} tone="onDark" />
      </Row>
    </HeroCard>
  );
}
