import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useCreateMember, useUpdateMember } from '../../../api/members';
import {
  Button,
  Card,
  Field,
  FormScreen,
  FormSelectField,
  FormTextField,
  Header,
  Notice,
  SegmentedControl,
} from '../../../components';
import { ROLE_LABELS } from '../../../config/roles';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/types';
import { requireText } from '../../../utils/formSchemas';
import { NO_BATCHES_MESSAGE, useBatchChoices } from '../../Setup/hooks/useBatchChoices';
import { ROLE_NOUNS } from '../roles';

const ROLES = ['student', 'teacher', 'management'] as const;
const ROLE_CHOICES = ROLES.map(role => ({ value: role, label: ROLE_LABELS[role] }));
const ROLE_HINTS = {
  student: 'Takes tests, watches lectures and pays fees.',
  teacher: 'Runs tests and classes in the classrooms you allocate.',
  management: 'Sees and changes everything, including people and fees.',
};

const schema = v.object({
  role: v.picklist(ROLES),
  name: requireText('Enter the name.'),
  email: v.string(),
  phone: v.string(),
  batchIds: v.array(v.string()),
});

export function MemberEditorScreen({ navigation, route }: ScreenProps<'MemberEditor'>) {
  const { member, role: initialRole = 'student' } = route.params;
  const { control, createSubmitHandler, formState } = useAppForm(schema, {
    role: member?.role ?? initialRole,
    name: member?.name ?? '',
    email: member?.email ?? '',
    phone: member?.phone ?? '',
    batchIds: member?.batchIds ?? [],
  });
  const { field: role } = useController({ control, name: 'role' });
  const batchChoices = useBatchChoices();
  const createMutation = useCreateMember();
  const updateMutation = useUpdateMember();
  const { showToast } = useFeedback();
  const noun = ROLE_NOUNS[role.value];

  const saveMember = createSubmitHandler(async values => {
    const body = { ...values, batchIds: values.role === 'student' ? values.batchIds : [] };
    await (member
      ? updateMutation.mutateAsync({ id: member.id, ...body })
      : createMutation.mutateAsync(body));
    showToast(member ? 'Changes saved' : `${body.name} can now sign in`);
    navigation.goBack();
  });

  return (
    <FormScreen
      control={control}
      header={<Header title={member ? `Edit ${noun}` : `New ${noun}`} />}
      footer={
        <Button
          label={member ? 'Save changes' : `Add ${noun}`}
          isBusy={formState.isSubmitting}
          onPress={saveMember}
        />
      }
    >
      <Card gap="lg">
        <Field label="Role" hint={ROLE_HINTS[role.value]}>
          <SegmentedControl choices={ROLE_CHOICES} value={role.value} onChange={role.onChange} />
        </Field>
        <FormTextField
          control={control}
          name="name"
          label="Full name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        {role.value === 'student' && (
          <FormSelectField
            control={control}
            name="batchIds"
            label="Batches"
            choices={batchChoices}
            emptyMessage={NO_BATCHES_MESSAGE}
          />
        )}
      </Card>
      <Card gap="lg">
        <FormTextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          hint="An email or a phone is enough. Their sign-in code goes there."
          inputMode="tel"
        />
      </Card>
      {member && (
        <Notice
          tone="info"
          message="Changing an email or phone signs this person out on every phone."
        />
      )}
    </FormScreen>
  );
}
