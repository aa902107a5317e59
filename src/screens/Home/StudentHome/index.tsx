import { Row } from '../../../components';
import { TodayExamsSection } from '../../Attempts/components/TodayExamsSection';
import { DoubtsTile } from '../../Doubts/components/DoubtsTile';
import { FeeBalanceTile } from '../../Fees/components/FeeBalanceTile';
import { NewContentSection } from '../../Content/components/NewContentSection';
import { ProgressSummaryCard } from '../../Progress/components/ProgressSummaryCard';
import { NextClassCard } from '../../LiveClasses/components/NextClassCard';
import { HomeScreen } from '../components/HomeScreen';

export function StudentHomeScreen() {
  return (
    <HomeScreen>
      <TodayExamsSection />
      <NextClassCard />
      <Row gap="md" align="stretch">
        <FeeBalanceTile />
        <DoubtsTile />
      </Row>
      <NewContentSection />
      <ProgressSummaryCard />
    </HomeScreen>
  );
}
