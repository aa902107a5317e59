import { Row } from '../../../components';
import { TodayExamsSection } from '../../Attempts/components/TodayExamsSection';
import { FeeBalanceTile } from '../../Fees/components/FeeBalanceTile';
import { NextClassCard } from '../../LiveClasses/components/NextClassCard';
import { HomeScreen } from '../components/HomeScreen';

export function StudentHomeScreen() {
  return (
    <HomeScreen>
      <TodayExamsSection />
      <NextClassCard />
      <Row gap="md" align="stretch">
        <FeeBalanceTile />
      </Row>
    </HomeScreen>
  );
}
