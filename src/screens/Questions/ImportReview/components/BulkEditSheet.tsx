import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useSubjects } from '../../../../api/institute';
import { useUpdateDrafts, type Draft } from '../../../../api/questionImports';
import {
  createChoices,
  FormSelectField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  Row,
} from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppForm } from '../../../../hooks/useAppForm';
import { requireDecimal, requireInteger } from '../../../../utils/formSchemas';
import { formatCount } from '../../../../utils/text';
import { getDraftTitle } from '../draftLabels';

const UNCHANGED = 'No change';
const MARKS_MESSAGE = 'Enter a number, like 4.';
const optionalMarks = v.union([v.literal(''), requireDecimal(MARKS_MESSAGE)], MARKS_MESSAGE);

function createSchema(draftCount: number) {
  const message = `Enter 1 to ${draftCount}.`;
  const position = v.pipe(
    requireInteger(message),
    v.minValue(1, message),
    v.maxValue(draftCount, message),
  );
  return v.object({
    first: position,
    last: position,
    isSelectedOnly: v.boolean(),
    subjectId: v.string(),
    topic: v.pipe(v.string(), v.trim()),
    marks: optionalMarks,
    negative: optionalMarks,
  });
}

interface Props {
  importId: string;
  drafts: Draft[];
  onClose(): void;
}

export function BulkEditSheet({ importId, drafts, onClose }: Props) {
  const { control, createSubmitHandler } = useAppForm(createSchema(drafts.length), {
    first: '1',
    last: String(drafts.length),
    isSelectedOnly: false,
    subjectId: '',
    topic: '',
    marks: '',
    negative: '',
  });
  const [firstDraft, lastDraft] = useWatch({ control, name: ['first', 'last'] }).map(
    position => drafts[Number(position) - 1],
  );
  const subjects = useSubjects();
  const updateMutation = useUpdateDrafts(importId);
  const { showToast } = useFeedback();

  const applyChanges = createSubmitHandler(async ({ first, last, isSelectedOnly, ...fields }) => {
    const draftIds = drafts
      .slice(Math.min(first, last) - 1, Math.max(first, last))
      .filter(draft => draft.isSelected || !isSelectedOnly)
      .map(draft => draft.id);
    const changes = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));
    const result = await updateMutation.mutateAsync({ ...changes, draftIds });
    onClose();
    showToast(`${formatCount(result.drafts.length, 'question')} updated`);
  });

  const positionProps = { control, inputMode: 'numeric', isFlexible: true } as const;
  const marksProps = {
    control,
    inputMode: 'decimal',
    placeholder: UNCHANGED,
    isFlexible: true,
  } as const;
  return (
    <FormSheet
      control={control}
      title="Set for many"
      submitLabel="Apply"
      onSubmit={applyChanges}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <FormTextField
          {...positionProps}
          name="first"
          label="From no."
          hint={firstDraft && getDraftTitle(firstDraft)}
        />
        <FormTextField
          {...positionProps}
          name="last"
          label="To no."
          hint={lastDraft && getDraftTitle(lastDraft)}
        />
      </Row>
      <FormSwitchField control={control} name="isSelectedOnly" label="Only the ticked questions" />
      <FormSelectField
        control={control}
        name="subjectId"
        label="Subject"
        choices={[{ value: '', label: UNCHANGED }, ...createChoices(subjects.data)]}
      />
      <FormTextField control={control} name="topic" label="Topic" placeholder={UNCHANGED} />
      <Row gap="md" align="flex-start">
        <FormTextField {...marksProps} name="marks" label="Marks" />
        <FormTextField {...marksProps} name="negative" label="Lost if wrong" />
      </Row>
    </FormSheet>
  );
}
