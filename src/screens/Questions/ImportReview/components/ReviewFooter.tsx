import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAcceptDrafts, type Draft } from '../../../../api/questionImports';
import { AppText, Button, Row } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAction } from '../../../../hooks/useAction';
import { formatCount } from '../../../../utils/text';
import { AnswerKeySheet } from './AnswerKeySheet';

const MAX_EXAM_QUESTION_COUNT = 500;

interface Props {
  importId: string;
  drafts: Draft[];
  questionIds: string[];
}

export function ReviewFooter({ importId, drafts, questionIds }: Props) {
  const navigation = useNavigation();
  const [isPastingKey, setIsPastingKey] = useState(false);
  const acceptMutation = useAcceptDrafts(importId);
  const { showToast } = useFeedback();
  const runAction = useAction();
  const pendingDrafts = drafts.filter(draft => !draft.questionId);
  const selectedCount = pendingDrafts.filter(draft => draft.isSelected).length;
  const canCreateExam = questionIds.length > 0 && questionIds.length <= MAX_EXAM_QUESTION_COUNT;
  const offersExam = canCreateExam && selectedCount === 0;

  async function addToBank() {
    const { addedCount } = await acceptMutation.mutateAsync();
    showToast(`${formatCount(addedCount, 'question')} added to the bank`);
  }

  if (pendingDrafts.length === 0 && !canCreateExam) {
    return (
      <AppText color="textSecondary" align="center">
        Every question in this file has been added.
      </AppText>
    );
  }
  return (
    <Row>
      {pendingDrafts.length > 0 && (
        <Button
          label={offersExam ? 'Paste key' : 'Paste answer key'}
          variant="outline"
          isFlexible
          onPress={() => setIsPastingKey(true)}
        />
      )}
      {offersExam ? (
        <Button
          label="Create a test from these"
          variant="accent"
          isFlexible
          onPress={() => navigation.navigate('ExamBuilder', { initialValues: { questionIds } })}
        />
      ) : (
        <Button
          label={selectedCount > 0 ? `Add ${selectedCount} to bank` : 'Add to bank'}
          isFlexible
          isBusy={acceptMutation.isPending}
          isDisabled={selectedCount === 0}
          onPress={() => runAction(addToBank)}
        />
      )}
      {isPastingKey && (
        <AnswerKeySheet importId={importId} onClose={() => setIsPastingKey(false)} />
      )}
    </Row>
  );
}
