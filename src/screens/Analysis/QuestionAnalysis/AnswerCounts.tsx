import type { Schemas } from '../../../api/types';
import {
  AppText,
  Badge,
  Card,
  Column,
  OptionMarker,
  ProgressBar,
  RemoteImage,
  RichText,
  Row,
} from '../../../components';
import { formatCount, formatPercent } from '../../../utils/text';
import { formatValues } from '../analysisText';

interface Props {
  item: Schemas['QuestionAnalysis'];
  studentCount: number;
}

export function AnswerCounts({ item: { question, valueCounts, blankCount }, studentCount }: Props) {
  return (
    <Card>
      <Row>
        <AppText variant="heading" role="heading" isFlexible>
          {question.type === 'numeric' ? 'Most common answers' : 'What students picked'}
        </AppText>
        <Badge label={`Key: ${formatValues(question, question.correct)}`} tone="success" />
      </Row>
      {valueCounts.map(({ value, studentCount: count }, index) => {
        const option = question.options.find(({ id }) => id === value);
        const isKey = question.correct.includes(value);
        const label = formatValues(question, [value]);
        return (
          <Row key={value} gap="md">
            {option && (
              <OptionMarker
                index={index}
                isMultiple={question.type === 'multi'}
                appearance={isKey ? 'correct' : 'plain'}
              />
            )}
            <Column gap="xs" isFlexible>
              {option?.imageUrl && (
                <RemoteImage
                  url={option.imageUrl}
                  label={`Picture for option ${label}`}
                  maxHeight={96}
                />
              )}
              <Row>
                <Column isFlexible>
                  <RichText text={option ? option.text : value} />
                </Column>
                <AppText variant="label" isTabular>
                  {count} ({formatPercent(count / studentCount)})
                </AppText>
              </Row>
              <ProgressBar
                ratio={count / studentCount}
                label={label}
                color={isKey ? 'success' : 'primary'}
              />
            </Column>
          </Row>
        );
      })}
      <AppText variant="caption" color="textSecondary">
        {blankCount} of {formatCount(studentCount, 'student')} left it blank
      </AppText>
    </Card>
  );
}
