import { TodayExamsSection } from '../../Attempts/components/TodayExamsSection';
import { HomeScreen } from '../components/HomeScreen';

export function StudentHomeScreen() {
  return (
    <HomeScreen>
      <TodayExamsSection />
    </HomeScreen>
  );
}
