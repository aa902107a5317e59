import * as v from 'valibot';
import { useRegionalChoices, useUpdateInstitute } from '../../../api/institute';
import {
  Button,
  Card,
  FormScreen,
  FormSelectField,
  FormTextField,
  Header,
  SectionHeader,
  StaleDataNotice,
  type Choice,
} from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useSession } from '../../../context/MemberContext';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/types';
import { requireText } from '../../../utils/formSchemas';

const schema = v.object({
  name: requireText('Enter the institute’s name.'),
  contactEmail: v.string(),
  contactPhone: v.string(),
  address: v.string(),
  upiId: v.string(),
  bankDetails: v.string(),
  country: v.string(),
  timezone: v.string(),
  currency: v.string(),
});

/** Keeps the saved value visible while the choices are loading or unavailable. */
function includeSavedValue(value: string, choices: Choice<string>[] = []): Choice<string>[] {
  return choices.some(choice => choice.value === value)
    ? choices
    : [{ value, label: value }, ...choices];
}

export function InstituteSettingsScreen({ navigation }: ScreenProps<'InstituteSettings'>) {
  const { institute } = useSession();
  const { control, createSubmitHandler, formState } = useAppForm(schema, {
    ...institute,
    contactEmail: institute.contactEmail ?? '',
    contactPhone: institute.contactPhone ?? '',
    upiId: institute.upiId ?? '',
  });
  const { data: choices, isError, refetch } = useRegionalChoices();
  const updateMutation = useUpdateInstitute();
  const { showToast } = useFeedback();

  const saveSettings = createSubmitHandler(async body => {
    await updateMutation.mutateAsync(body);
    showToast('Settings saved');
    navigation.goBack();
  });

  return (
    <FormScreen
      control={control}
      header={<Header title="Institute settings" />}
      footer={
        <Button label="Save changes" isBusy={formState.isSubmitting} onPress={saveSettings} />
      }
    >
      {isError && <StaleDataNotice onRetry={refetch} />}
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label="Institute name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="contactEmail"
          label="Office email"
          inputMode="email"
          autoCapitalize="none"
        />
        <FormTextField control={control} name="contactPhone" label="Office phone" inputMode="tel" />
        <FormTextField control={control} name="address" label="Address" multiline />
      </Card>
      <SectionHeader title="Where students pay" />
      <Card gap="lg">
        <FormTextField
          control={control}
          name="upiId"
          label="UPI ID"
          hint="For fees in rupees. Pay opens the student’s UPI app with this ID."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="bankDetails"
          label="Bank details"
          hint="The account’s name, number and bank code, as students should enter them."
          autoCorrect={false}
          multiline
        />
      </Card>
      <SectionHeader title="Region" />
      <Card gap="lg">
        <FormSelectField
          control={control}
          name="country"
          label="Country"
          hint="Used for phone numbers without a country code."
          choices={includeSavedValue(institute.country, choices?.countries)}
        />
        <FormSelectField
          control={control}
          name="timezone"
          label="Time zone"
          hint="Tests, classes and due dates follow it."
          choices={includeSavedValue(institute.timezone, choices?.timezones)}
        />
        <FormSelectField
          control={control}
          name="currency"
          label="Currency"
          hint="It can’t change once there are invoices."
          choices={includeSavedValue(institute.currency, choices?.currencies)}
        />
      </Card>
    </FormScreen>
  );
}
