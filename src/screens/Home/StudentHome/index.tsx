import { TodayExamsSection } from '../../Attempts/components/TodayExamsSection';
import { NewContentSection } from '../../Content/components/NewContentSection';
import { HomeScreen } from '../components/HomeScreen';

export function StudentHomeScreen() {
  return (
    <HomeScreen>
      <TodayExamsSection />
      <NewContentSection />
    </HomeScreen>
  );
}
