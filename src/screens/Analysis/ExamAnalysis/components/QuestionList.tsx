import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import type { Schemas } from '../../../../api/types';
import { ChipBar, EmptyState, List } from '../../../../components';
import { getKeyWarning } from '../../analysisText';
import { QuestionAnalysisCard } from './QuestionAnalysisCard';

interface Props {
  items: Schemas['QuestionAnalysis'][];
  onOpen(questionId: string): void;
  onRefresh(): Promise<unknown>;
}

export function QuestionList({ items, onOpen, onRefresh }: Props) {
  const itemsByView = {
    all: items,
    hardest: [...items].sort((first, second) => (first.facility ?? 1) - (second.facility ?? 1)),
    warnings: items.filter(getKeyWarning),
  };
  const [view, setView] = useState<keyof typeof itemsByView>('all');
  const choices = [
    { value: 'all', label: `All ${items.length}` },
    { value: 'hardest', label: 'Hardest first' },
    { value: 'warnings', label: `To check ${itemsByView.warnings.length}` },
  ] as const;

  return (
    <List
      items={itemsByView[view]}
      getKey={item => item.question.id}
      renderItem={item => <QuestionAnalysisCard item={item} onOpen={onOpen} />}
      header={<ChipBar choices={choices} value={view} onChange={setView} />}
      placeholder={
        <EmptyState
          icon={CircleCheck}
          title="Nothing to check"
          message="No question’s answers point to a wrong key."
        />
      }
      onRefresh={onRefresh}
    />
  );
}
