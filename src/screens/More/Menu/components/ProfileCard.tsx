import { Badge } from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { MemberHero } from '../../../People/components/MemberHero';

export function ProfileCard() {
  const { member, institute } = useSession();
  return (
    <MemberHero member={member}>
      <Badge label={institute.name} tone="onDark" />
    </MemberHero>
  );
}
