import Lock from 'lucide-react-native/icons/lock';
import type { Schemas } from '../../../../api/types';
import {
  AppText,
  BarChart,
  Card,
  HeroCard,
  Notice,
  ScoreRing,
  StatRow,
} from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useSubjectColor } from '../../../../hooks/useSubjectColor';
import { formatClock, formatCount, formatMarks, formatPercent } from '../../../../utils/text';

interface Props {
  result: Schemas['AttemptResult'];
}

function getRankLabel({ attemptNumber, isRankFinal }: Schemas['AttemptResult']): string {
  if (attemptNumber > 1) {
    return 'First-try rank';
  }
  return isRankFinal ? 'Rank in batch' : 'Rank so far';
}

function ScoreHero({ result }: Props) {
  const isStudent = useSession().member.role === 'student';
  return (
    <HeroCard>
      <ScoreRing
        label={isStudent ? 'Your score' : 'Score'}
        score={result.score}
        maxScore={result.maxScore}
        caption={`Batch average ${formatMarks(result.batchMean)} · Top\u00A0${formatMarks(result.topScore)}`}
      />
      <StatRow
        isOnDark
        stats={[
          { label: getRankLabel(result), value: result.rank, suffix: `of ${result.rankedCount}` },
          {
            label: 'Accuracy',
            value: result.accuracy === null ? '–' : formatPercent(result.accuracy),
          },
          {
            label: 'Per question',
            value: formatClock(result.timeSpentMs / result.questionCount / 1000),
          },
        ]}
      />
    </HeroCard>
  );
}

function SubjectBars({ result }: Props) {
  const getSubjectColor = useSubjectColor();
  return (
    <Card>
      <AppText variant="heading" role="heading">
        By subject
      </AppText>
      <BarChart
        maxValue={1}
        bars={result.subjects.map(({ name, score, maxScore }) => ({
          label: name,
          value: score / maxScore,
          valueText: `${formatMarks(score)} / ${maxScore}`,
          color: getSubjectColor(name),
        }))}
      />
      {result.negativeMarks > 0 && (
        <AppText variant="caption" color="textSecondary">
          {formatCount(result.negativeMarks, 'mark')} lost to negative marking
        </AppText>
      )}
    </Card>
  );
}

export function ResultSummary({ result }: Props) {
  const { formatDateTime } = useFormatters();
  return (
    <>
      <ScoreHero result={result} />
      <SubjectBars result={result} />
      {result.solutionsAt && (
        <Notice
          tone="info"
          icon={Lock}
          title={`Solutions open ${formatDateTime(result.solutionsAt)}.`}
          message="Once everyone has finished, you can see each question’s marks and raise doubts."
        />
      )}
    </>
  );
}
