import { Row } from '../../../components';
import { TodayExamsSection } from '../../Attempts/components/TodayExamsSection';
import { DoubtsTile } from '../../Doubts/components/DoubtsTile';
import { FeeBalanceTile } from '../../Fees/components/FeeBalanceTile';
import { NewContentSection } from '../../Content/components/NewContentSection';
import { ProgressSummaryCard } from '../../Progress/components/ProgressSummaryCard';
import { HomeScreen } from '../components/HomeScreen';

export function StudentHomeScreen() {
  return (
    <HomeScreen>
      <TodayExamsSection />
      <Row gap="md" align="stretch">
        <FeeBalanceTile />
        <DoubtsTile />
      </Row>
      <NewContentSection />
      <ProgressSummaryCard />
    </HomeScreen>
  );
}
