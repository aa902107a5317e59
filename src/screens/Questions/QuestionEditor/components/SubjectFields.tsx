import { useController, useWatch } from 'react-hook-form';
import { useTopics } from '../../../../api/questions';
import { Card, Chip, ChipScroller, FormTextField } from '../../../../components';
import { matchesSearch } from '../../../../utils/text';
import { SubjectField } from '../../components/SubjectField';
import type { QuestionForm } from '../questionForm';

const MAX_SUGGESTION_COUNT = 8;

export function SubjectFields({ form: { control, setValue } }: { form: QuestionForm }) {
  const { field: subject, fieldState } = useController({ control, name: 'subjectId' });
  const topic = useWatch({ control, name: 'topic' });
  const suggestions = (useTopics(subject.value).data ?? [])
    .filter(({ name }) => name !== topic && matchesSearch(name, topic))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Card>
      <SubjectField
        value={subject.value}
        error={fieldState.error?.message}
        onChange={subject.onChange}
      />
      <FormTextField control={control} name="topic" label="Topic" placeholder="Optional" />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              onPress={() => setValue('topic', name, { shouldDirty: true })}
            />
          ))}
        </ChipScroller>
      )}
    </Card>
  );
}
