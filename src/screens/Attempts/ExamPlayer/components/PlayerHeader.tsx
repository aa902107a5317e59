import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { AppText, Column, HeaderBar, IconButton, ProgressBar, Row } from '../../../../components';
import { countStatuses, listQuestionStatuses } from '../questionStatus';
import type { PlayerViewProps } from '../types';
import { Countdown } from './Countdown';
import { Proctor } from './Proctor';
import { SaveStatus } from './SaveStatus';

export function PlayerHeader({
  session,
  state,
  onOpenPalette,
}: PlayerViewProps & { onOpenPalette(): void }) {
  const { progress } = state;
  const statuses = listQuestionStatuses(session.paper, progress);
  const answeredCount = countStatuses(statuses, 'answered', 'answeredReview');
  return (
    <HeaderBar isDark>
      <Row>
        <Column gap="xxs" isFlexible>
          <AppText variant="heading" color="onDark" role="heading">
            Question {progress.questionIndex + 1} of {statuses.length}
          </AppText>
          <SaveStatus state={state} />
        </Column>
        <Countdown deadline={progress.deadline} />
        {session.paper.exam.proctored && <Proctor session={session} />}
        <IconButton
          icon={LayoutGrid}
          label="All questions"
          tone="onDark"
          isSquare
          onPress={onOpenPalette}
        />
      </Row>
      <ProgressBar ratio={answeredCount / statuses.length} label="Questions answered" isOnDark />
    </HeaderBar>
  );
}
