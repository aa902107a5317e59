import { QueryView } from '../../../components';
import { HomeScreen } from '../components/HomeScreen';
import { Dashboard } from './components/Dashboard';
import { SetupChecklist } from './components/SetupChecklist';
import { useOverview } from './hooks/useOverview';

export function ManagementHomeScreen() {
  const overviewQuery = useOverview();
  return (
    <HomeScreen>
      <QueryView query={overviewQuery}>
        {overview =>
          overview.counts.studentCount > 0 ? (
            <Dashboard overview={overview} />
          ) : (
            <SetupChecklist overview={overview} />
          )
        }
      </QueryView>
    </HomeScreen>
  );
}
