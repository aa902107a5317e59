import { useCreateInvoices } from '../../../api/invoices';
import { Button, Card, FormScreen, FormTextField, Header } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount, joinDetails } from '../../../utils/text';
import { InstalmentFields } from './components/InstalmentFields';
import { RecipientFields } from './components/RecipientFields';
import { useInvoiceForm } from './invoiceForm';

export function NewInvoiceScreen({ navigation, route }: ScreenProps<'NewInvoice'>) {
  const { control, createSubmitHandler, formState } = useInvoiceForm(route.params);
  const createMutation = useCreateInvoices();
  const { showToast } = useFeedback();

  const sendInvoices = createSubmitHandler(async ({ audience, student, batchIds, ...fee }) => {
    const recipients =
      audience === 'student' && student ? { memberIds: [student.id] } : { batchIds };
    const { createdCount, existingCount } = await createMutation.mutateAsync({
      ...fee,
      ...recipients,
    });
    showToast(
      joinDetails(
        `${formatCount(createdCount, 'invoice')} created`,
        existingCount > 0 && `${existingCount} already existed`,
      ),
    );
    navigation.goBack();
  });

  return (
    <FormScreen
      control={control}
      header={<Header title="New invoice" />}
      footer={
        <Button label="Send invoices" isBusy={formState.isSubmitting} onPress={sendInvoices} />
      }
    >
      <Card gap="lg">
        <RecipientFields control={control} />
        <FormTextField
          control={control}
          name="title"
          label="What it’s for"
          placeholder="For example, Term 1 tuition"
          maxLength={180}
        />
      </Card>
      <InstalmentFields control={control} />
    </FormScreen>
  );
}
