import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useOptimisticDrafts,
  useUpdateDrafts,
  type Draft,
  type DraftChanges,
} from '../../../../api/questionImports';
import type { Schemas } from '../../../../api/types';
import {
  ChipBar,
  List,
  Notice,
  Row,
  Screen,
  StaleDataNotice,
  TextButton,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { spacing } from '../../../../theme';
import { useDraftFilter } from '../hooks/useDraftFilter';
import { BulkEditSheet } from './BulkEditSheet';
import { DraftCard } from './DraftCard';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';

const MAX_LISTED_NUMBER_COUNT = 12;

function formatNumbers(numbers: number[]): string {
  const text = numbers.slice(0, MAX_LISTED_NUMBER_COUNT).join(', ');
  return numbers.length > MAX_LISTED_NUMBER_COUNT ? `${text} and more` : text;
}

interface Props {
  questionImport: Schemas['QuestionImportResponse'];
  isStale: boolean;
  onRefresh(): Promise<unknown>;
}

export function DraftReview({ questionImport, isStale, onRefresh }: Props) {
  const { id: importId, missingNumbers, scannedPageNumbers } = questionImport;
  const navigation = useNavigation();
  const drafts = useOptimisticDrafts(importId, questionImport.drafts);
  const { visibleDrafts, chipBarProps } = useDraftFilter(drafts);
  const [expandedById, setExpandedById] = useState<Record<number, boolean>>({});
  const [isBulkEditing, setIsBulkEditing] = useState(false);
  const updateMutation = useUpdateDrafts(importId);
  const runAction = useAction();

  const selectableDrafts = visibleDrafts.filter(draft => !draft.questionId && !draft.errorCode);
  const areAllSelected = selectableDrafts.every(draft => draft.isSelected);

  function changeDrafts(targets: Draft[], changes: DraftChanges) {
    return runAction(() =>
      updateMutation.mutateAsync({ ...changes, draftIds: targets.map(({ id }) => id) }),
    );
  }

  function renderDraft(draft: Draft) {
    const isExpanded = expandedById[draft.id] ?? (draft.warnings.length > 0 || draft.isPrinted);
    const setIsExpanded = (value: boolean) =>
      setExpandedById(current => ({ ...current, [draft.id]: value }));
    return (
      <DraftCard
        draft={draft}
        isExpanded={isExpanded && !draft.questionId}
        onToggleExpanded={() => setIsExpanded(!isExpanded)}
        onChange={changes => {
          // Resolving a warning must not collapse the card that is being edited.
          setIsExpanded(isExpanded);
          changeDrafts([draft], changes);
        }}
        onEdit={() => navigation.navigate('DraftEditor', { importId, draft })}
      />
    );
  }

  const header = (
    <>
      {isStale && <StaleDataNotice onRetry={onRefresh} />}
      <ChipBar {...chipBarProps} />
      {missingNumbers.length > 0 && (
        <Notice
          title="Some numbers are missing:"
          message={`${formatNumbers(missingNumbers)}. Check them against your paper.`}
        />
      )}
      {scannedPageNumbers.length > 0 && (
        <Notice
          title="Scanned pages were skipped:"
          message={`${formatNumbers(scannedPageNumbers)}. Add their questions from photos.`}
        />
      )}
      {drafts.some(draft => !draft.questionId) && (
        <Row canWrap justify="space-between" style={styles.toolbar}>
          <TextButton label="Set subject, topic and marks" onPress={() => setIsBulkEditing(true)} />
          {selectableDrafts.length > 0 && (
            <TextButton
              label={areAllSelected ? 'Untick all' : 'Tick all'}
              onPress={() => changeDrafts(selectableDrafts, { isSelected: !areAllSelected })}
            />
          )}
        </Row>
      )}
    </>
  );

  return (
    <Screen
      header={<ReviewHeader questionImport={questionImport} />}
      footer={
        <ReviewFooter
          importId={importId}
          drafts={drafts}
          questionIds={questionImport.questionIds}
        />
      }
    >
      <List
        // FlashList throws if a row reports its layout after a filter has shortened the list.
        key={chipBarProps.value}
        items={visibleDrafts}
        getKey={draft => String(draft.id)}
        renderItem={renderDraft}
        header={header}
        onRefresh={onRefresh}
      />
      {isBulkEditing && (
        <BulkEditSheet
          importId={importId}
          drafts={drafts}
          onClose={() => setIsBulkEditing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ toolbar: { marginVertical: -spacing.sm } });
