import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Column, HeaderBar, IconButton, ProgressBar, Row } from '../../../../components';
import { countStatuses, listQuestionStatuses } from '../questionStatus';
import type { PlayerViewProps } from '../types';
import { Countdown } from './Countdown';
import { Proctor } from './Proctor';
import { SaveStatus } from './SaveStatus';

/** Below this width the title is abbreviated, and the save status moves beside the progress bar. */
const MIN_TITLE_WIDTH = 160;

export function PlayerHeader({
  session,
  state,
  onOpenPalette,
}: PlayerViewProps & { onOpenPalette(): void }) {
  const { progress } = state;
  const statuses = listQuestionStatuses(session.paper, progress);
  const answeredCount = countStatuses(statuses, 'answered', 'answeredReview');
  const [titleWidth, setTitleWidth] = useState(Infinity);
  const isNarrow = titleWidth < MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const position = `${progress.questionIndex + 1} of ${statuses.length}`;
  const saveStatus = <SaveStatus state={state} />;
  return (
    <HeaderBar isDark>
      <Row>
        <Column
          gap="xxs"
          isFlexible
          onLayout={event => setTitleWidth(event.nativeEvent.layout.width)}
        >
          <AppText
            variant="heading"
            color="onDark"
            role="heading"
            aria-label={`Question ${position}`}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {isNarrow ? `Q${position}` : `Question ${position}`}
          </AppText>
          {!isNarrow && saveStatus}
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
      <Row>
        {isNarrow && <Column isFlexible>{saveStatus}</Column>}
        <Column isFlexible>
          <ProgressBar
            ratio={answeredCount / statuses.length}
            label="Questions answered"
            isOnDark
          />
        </Column>
      </Row>
    </HeaderBar>
  );
}
