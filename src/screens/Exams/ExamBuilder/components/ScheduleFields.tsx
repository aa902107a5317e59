import { Card, FormDateField, FormTextField, Row, SectionHeader } from '../../../../components';
import type { ExamFormControl } from '../examForm';

export function ScheduleFields({
  control,
  hasAttempts,
}: {
  control: ExamFormControl;
  hasAttempts: boolean;
}) {
  return (
    <>
      <SectionHeader title="Schedule" />
      <Card gap="lg">
        <FormDateField
          control={control}
          name="opensAt"
          label="Opens"
          mode="datetime"
          isDisabled={hasAttempts}
        />
        <FormDateField control={control} name="closesAt" label="Closes" mode="datetime" />
        <Row gap="md" align="flex-start">
          {!hasAttempts && (
            <FormTextField
              control={control}
              name="durationMin"
              label="Duration (min)"
              inputMode="numeric"
              isFlexible
            />
          )}
          <FormTextField
            control={control}
            name="maxAttempts"
            label="Attempts"
            inputMode="numeric"
            isFlexible
          />
        </Row>
        <FormTextField
          control={control}
          name="alertLeadMin"
          label="Remind students (min before)"
          hint="They get an email or a text message this long before it opens."
          inputMode="numeric"
        />
      </Card>
    </>
  );
}
