import { useController } from 'react-hook-form';
import {
  AppText,
  Card,
  Field,
  FormTextField,
  Row,
  SectionHeader,
  SegmentedControl,
  type Choice,
} from '../../../../components';
import type { ExamFormControl } from '../examForm';

const PARTIAL_CHOICES: Choice<boolean | null>[] = [
  { value: null, label: 'As in the bank' },
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

export function MarkingFields({ control }: { control: ExamFormControl }) {
  const { field: partial } = useController({ control, name: 'partialOverride' });
  return (
    <>
      <SectionHeader title="Marking scheme" />
      <Card gap="lg">
        <AppText color="textSecondary">
          Fill these in to mark every question alike in this test.
        </AppText>
        <Row gap="md" align="flex-start">
          <FormTextField
            control={control}
            name="marksOverride"
            label="Marks each"
            placeholder="As in the bank"
            inputMode="decimal"
            isFlexible
          />
          <FormTextField
            control={control}
            name="negativeOverride"
            label="Lost if wrong"
            placeholder="As in the bank"
            inputMode="decimal"
            isFlexible
          />
        </Row>
        <Field label="Partial marks" hint="Applies to questions with more than one correct option.">
          <SegmentedControl
            choices={PARTIAL_CHOICES}
            value={partial.value}
            onChange={partial.onChange}
          />
        </Field>
      </Card>
    </>
  );
}
