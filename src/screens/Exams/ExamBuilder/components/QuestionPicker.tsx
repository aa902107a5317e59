import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Library from 'lucide-react-native/icons/library';
import { Modal } from 'react-native';
import { useFetchQuestionIds, useQuestions } from '../../../../api/questions';
import {
  Button,
  Card,
  Column,
  FeedbackHost,
  Header,
  IconButton,
  PagedList,
  Row,
  Screen,
  SelectionMark,
  TextButton,
  Touchable,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { toggleItem } from '../../../../utils/arrays';
import { QuestionFilterBar } from '../../../Questions/components/QuestionFilterBar';
import { QuestionSummary } from '../../../Questions/components/QuestionSummary';
import { useQuestionFilters } from '../../../Questions/hooks/useQuestionFilters';

interface Props {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  onClose(): void;
}

export function QuestionPicker({ selectedIds, onChange, onClose }: Props) {
  const { filters, setFilters, appliedFilters, isFiltered } = useQuestionFilters();
  const questions = useQuestions(appliedFilters);
  const fetchIdsMutation = useFetchQuestionIds();
  const runAction = useAction();
  const matchCount = questions.data?.totalCount ?? 0;

  async function selectAllMatches() {
    const { ids } = await fetchIdsMutation.mutateAsync(appliedFilters);
    onChange([...new Set([...selectedIds, ...ids])]);
  }

  const header = (
    <Header
      title="Choose questions"
      subtitle={`${selectedIds.length} selected`}
      leading={<IconButton icon={ArrowLeft} label="Back to the test" onPress={onClose} />}
      actions={selectedIds.length > 0 && <TextButton label="Clear" onPress={() => onChange([])} />}
    >
      <QuestionFilterBar filters={filters} onChange={setFilters} />
    </Header>
  );
  const footer = (
    <Row>
      {matchCount > 0 && (
        <Button
          label={`Select all ${matchCount}`}
          variant="outline"
          isBusy={fetchIdsMutation.isPending}
          isFlexible
          onPress={() => runAction(selectAllMatches)}
        />
      )}
      <Button label="Done" isDisabled={fetchIdsMutation.isPending} isFlexible onPress={onClose} />
    </Row>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Choose questions"
      onRequestClose={onClose}
    >
      <FeedbackHost>
        <Screen header={header} footer={footer}>
          <PagedList
            query={questions}
            getKey={question => question.id}
            renderItem={question => {
              const isSelected = selectedIds.includes(question.id);
              return (
                <Touchable
                  role="checkbox"
                  aria-checked={isSelected}
                  onPress={() => onChange(toggleItem(selectedIds, question.id))}
                >
                  <Card padding="md" borderColor={isSelected ? 'primary' : 'border'}>
                    <Row gap="md" align="flex-start">
                      <SelectionMark isSelected={isSelected} />
                      <Column isFlexible>
                        <QuestionSummary question={question} />
                      </Column>
                    </Row>
                  </Card>
                </Touchable>
              );
            }}
            isFiltered={isFiltered}
            emptyState={{ icon: Library, message: 'Add questions to the question bank first.' }}
          />
        </Screen>
      </FeedbackHost>
    </Modal>
  );
}
