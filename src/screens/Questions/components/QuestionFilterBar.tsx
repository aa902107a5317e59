import { useSubjects } from '../../../api/institute';
import { useTopics, type QuestionFilters } from '../../../api/questions';
import { ChipBar, createChoices, SearchField } from '../../../components';

interface Props {
  filters: QuestionFilters;
  onChange(filters: QuestionFilters): void;
}

export function QuestionFilterBar({ filters, onChange }: Props) {
  const { data: subjects = [] } = useSubjects();
  const { data: topics = [] } = useTopics(filters.subjectId);
  return (
    <>
      <SearchField
        label="Search questions"
        value={filters.search ?? ''}
        onChange={search => onChange({ ...filters, search })}
      />
      {subjects.length > 0 && (
        <ChipBar
          choices={[{ value: undefined, label: 'All' }, ...createChoices(subjects)]}
          value={filters.subjectId}
          onChange={subjectId => onChange({ ...filters, subjectId, topic: undefined })}
        />
      )}
      {topics.length > 0 && (
        <ChipBar
          choices={[
            { value: undefined, label: 'All topics' },
            ...topics.map(({ name, questionCount }) => ({
              value: name,
              label: `${name} ${questionCount}`,
            })),
          ]}
          value={filters.topic}
          onChange={topic => onChange({ ...filters, topic })}
        />
      )}
    </>
  );
}
