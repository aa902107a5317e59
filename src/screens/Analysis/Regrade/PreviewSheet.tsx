import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCorrectBankKey, useRegradeQuestion } from '../../../api/analysis';
import type { Schemas } from '../../../api/types';
import { AppText, Button, Card, Notice, Row, Sheet, StatRow } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAction } from '../../../hooks/useAction';
import { formatCount } from '../../../utils/text';

interface Props {
  examId: string;
  request: Schemas['RegradeRequest'];
  effect: Schemas['RegradeEffect'];
  onCancel(): void;
  onFinish(): void;
}

function formatChanges({ changedScoreCount, changedRankCount }: Schemas['RegradeEffect']): string {
  return `${formatCount(changedScoreCount, 'score')} and ${formatCount(changedRankCount, 'rank')}`;
}

function EffectSummary({ effect }: Pick<Props, 'effect'>) {
  return (
    <>
      <AppText variant="heading">{formatChanges(effect)} would change</AppText>
      <Card>
        <StatRow
          stats={[
            { label: 'Gain marks', value: effect.raisedScoreCount },
            { label: 'Lose marks', value: effect.loweredScoreCount },
            { label: 'Stay the same', value: effect.gradedCount - effect.changedScoreCount },
          ]}
        />
      </Card>
      {effect.maxScore !== effect.previousMaxScore && (
        <Notice
          message={`The test will be out of ${effect.maxScore} instead of ${effect.previousMaxScore}.`}
        />
      )}
      <AppText color="textSecondary">
        This applies to every batch of the test. Students whose marks change are notified, and the
        change is recorded under your name.
      </AppText>
    </>
  );
}

/** Shows a regrade's effect, applies it, and then offers to correct the bank. */
export function PreviewSheet({ examId, request, effect, onCancel, onFinish }: Props) {
  const regradeMutation = useRegradeQuestion(examId);
  const bankKeyMutation = useCorrectBankKey();
  const { showToast } = useFeedback();
  const runAction = useAction();

  const applyRegrade = () =>
    runAction(async () => {
      const applied = await regradeMutation.mutateAsync(request);
      if (!applied.canCorrectBank) {
        onFinish();
        showToast(`Regraded: ${formatChanges(applied)} changed`);
      }
    });
  const correctBank = () =>
    runAction(() => bankKeyMutation.mutateAsync(request).then(() => onFinish()), {
      successMessage: 'Question bank corrected',
    });

  if (regradeMutation.data?.canCorrectBank) {
    return (
      <Sheet
        title="Correct the bank too?"
        onClose={() => onFinish()}
        footer={
          <Row>
            <Button label="Not now" variant="outline" isFlexible onPress={onFinish} />
            <Button
              label="Correct bank"
              isFlexible
              isBusy={bankKeyMutation.isPending}
              onPress={correctBank}
            />
          </Row>
        }
      >
        <Notice
          tone="success"
          icon={CircleCheck}
          title="Regraded."
          message={`${formatChanges(regradeMutation.data)} changed.`}
        />
        <AppText>
          The question bank has a different key. Correct it, and tests that you publish from now on
          will use the new one. Other published tests keep theirs.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Preview"
      onClose={() => regradeMutation.isPending || onCancel()}
      footer={
        effect.changesMarking && (
          <Button label="Regrade now" isBusy={regradeMutation.isPending} onPress={applyRegrade} />
        )
      }
    >
      {effect.changesMarking ? (
        <EffectSummary effect={effect} />
      ) : (
        <Notice
          tone="info"
          message="The question is already marked this way, so nothing would change."
        />
      )}
    </Sheet>
  );
}
