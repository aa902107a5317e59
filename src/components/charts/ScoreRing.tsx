import { formatMarks, formatPercent } from '../../utils/text';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Layout';
import { ProgressRing } from '../atoms/ProgressRing';

interface Props {
  label: string;
  score: number;
  maxScore: number;
  caption: string;
}

/** A score as a ring beside its marks, for a HeroCard. */
export function ScoreRing({ label, score, maxScore, caption }: Props) {
  const ratio = maxScore > 0 ? score / maxScore : 0;
  return (
    <Row gap="lg">
      <ProgressRing ratio={ratio}>
        <AppText variant="title" color="onDark">
          {formatPercent(ratio)}
        </AppText>
      </ProgressRing>
      <Column gap="none" isFlexible>
        <AppText variant="caption" color="onDarkSecondary">
          {label}
        </AppText>
        <AppText variant="display" color="onDark">
          {formatMarks(score)}
          <AppText variant="heading" color="onDarkSecondary">{` /\u00A0${maxScore}`}</AppText>
        </AppText>
        <AppText variant="caption" color="onDark">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}
