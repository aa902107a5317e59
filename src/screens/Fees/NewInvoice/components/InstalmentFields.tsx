import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  AppText,
  Button,
  Card,
  CardHeader,
  FormDateField,
  FormTextField,
  Row,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { amountSchema } from '../../invoiceFields';
import type { InvoiceFormControl } from '../invoiceForm';

const MAX_INSTALMENT_COUNT = 12;

function parseAmount(text: string): number {
  const { success, output } = v.safeParse(amountSchema, text);
  return success ? Number(output) : 0;
}

export function InstalmentFields({ control }: { control: InvoiceFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'instalments' });
  const instalments = useWatch({ control, name: 'instalments' });
  const { formatMoney } = useFormatters();
  const total = instalments.reduce((sum, { amount }) => sum + parseAmount(amount), 0);
  const hasSeveral = fields.length > 1;

  function addInstalment() {
    const { amount = '', dueDate = '' } = instalments.at(-1) ?? {};
    const nextDueDate = dueDate && format(addMonths(parseISO(dueDate), 1), 'yyyy-MM-dd');
    append({ amount, dueDate: nextDueDate }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          {hasSeveral && (
            <CardHeader
              title={`Instalment ${index + 1}`}
              action={{ label: 'Remove', onPress: () => remove(index) }}
            />
          )}
          <Row gap="md" align="flex-start">
            <FormTextField
              control={control}
              name={`instalments.${index}.amount`}
              label="Amount"
              inputMode="decimal"
              isFlexible
            />
            <FormDateField
              control={control}
              name={`instalments.${index}.dueDate`}
              mode="date"
              label="Due date"
              isFlexible
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_INSTALMENT_COUNT && (
        <Button label="Add an instalment" icon={Plus} variant="outline" onPress={addInstalment} />
      )}
      {hasSeveral && total > 0 && (
        <AppText color="textSecondary" align="center">
          {`${formatMoney(total.toFixed(2))} per student in total`}
        </AppText>
      )}
    </>
  );
}
