import { ActivityIndicator } from 'react-native';
import { AppText, Column, HeroCard, ProgressBar, Row } from '../../../components';
import { colors } from '../../../theme';
import { formatPercent } from '../../../utils/text';

interface Props {
  title: string;
  message: string;
  /** From 0 to 1. Without it the card shows a spinner. */
  ratio?: number;
}

export function ProgressCard({ title, message, ratio }: Props) {
  return (
    <HeroCard>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <AppText variant="heading" color="onDark">
            {title}
          </AppText>
          <AppText color="onDarkSecondary">{message}</AppText>
        </Column>
        {ratio === undefined ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <AppText variant="title" color="onDark" isTabular>
            {formatPercent(ratio)}
          </AppText>
        )}
      </Row>
      {ratio !== undefined && <ProgressBar ratio={ratio} label={title} isOnDark />}
    </HeroCard>
  );
}

export function PhotoProgressCard() {
  return <ProgressCard title="Reading your photo" message="You can correct the text next." />;
}
