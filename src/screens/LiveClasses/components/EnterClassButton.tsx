import { useNavigation } from '@react-navigation/native';
import type { LiveClass } from '../../../api/liveClasses';
import { Button } from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { getEntryLabel } from '../classStatus';

/** Opens the room of a live class, or the device check of a class that staff are to start. */
export function EnterClassButton({
  liveClass,
  isSmall,
}: {
  liveClass: LiveClass;
  isSmall?: boolean;
}) {
  const navigation = useNavigation();
  const label = getEntryLabel(liveClass, useSession().member.id);
  return (
    <Button
      label={isSmall ? label : `${label} class`}
      accessibilityLabel={`${label}: ${liveClass.title}`}
      variant={isSmall ? 'soft' : 'accent'}
      isSmall={isSmall}
      onPress={() => navigation.navigate('LiveClassRoom', { liveClassId: liveClass.id })}
    />
  );
}
