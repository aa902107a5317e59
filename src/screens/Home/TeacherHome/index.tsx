import { OpenDoubtsRow } from '../../Doubts/components/OpenDoubtsRow';
import { RunningExamsCard } from '../../Exams/components/RunningExamsCard';
import { TodayClassesSection } from '../../LiveClasses/components/TodayClassesSection';
import { PlannerSection } from '../../Planner/components/PlannerSection';
import { HomeScreen } from '../components/HomeScreen';

export function TeacherHomeScreen() {
  return (
    <HomeScreen>
      <RunningExamsCard />
      <TodayClassesSection />
      <OpenDoubtsRow />
      <PlannerSection />
    </HomeScreen>
  );
}
