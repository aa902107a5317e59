import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useUpdateMember } from '../../../../api/members';
import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';

export function ActivationButton({ member }: { member: Schemas['MemberResponse'] }) {
  const { id, name, status } = member;
  const updateMutation = useUpdateMember();
  const runAction = useAction();

  const reactivateMember = () =>
    runAction(() => updateMutation.mutateAsync({ id, status: 'active' }), {
      successMessage: `${name} can sign in again`,
    });
  const deactivateMember = () =>
    runAction(() => updateMutation.mutateAsync({ id, status: 'inactive' }), {
      confirmation: {
        title: `Deactivate ${name}?`,
        message:
          'They are signed out at once and lose their downloads. Their records are kept, and you can reactivate them later.',
        confirmLabel: 'Deactivate',
        isDestructive: true,
      },
      successMessage: `${name} is deactivated`,
    });

  return status === 'active' ? (
    <Button
      label="Deactivate"
      icon={UserX}
      variant="dangerOutline"
      isBusy={updateMutation.isPending}
      onPress={deactivateMember}
    />
  ) : (
    <Button
      label="Reactivate"
      icon={UserCheck}
      variant="outline"
      isBusy={updateMutation.isPending}
      onPress={reactivateMember}
    />
  );
}
