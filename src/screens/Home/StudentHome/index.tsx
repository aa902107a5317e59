import { Row } from '../../../components';
import { TodayExamsSection } from '../../Attempts/components/TodayExamsSection';
import { FeeBalanceTile } from '../../Fees/components/FeeBalanceTile';
import { NewContentSection } from '../../Content/components/NewContentSection';
import { HomeScreen } from '../components/HomeScreen';

export function StudentHomeScreen() {
  return (
    <HomeScreen>
      <TodayExamsSection />
      <Row gap="md" align="stretch">
        <FeeBalanceTile />
      </Row>
      <NewContentSection />
    </HomeScreen>
  );
}
