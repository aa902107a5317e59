import { useQueryClient } from '@tanstack/react-query';
import { Header, Screen, ScrollBody } from '../../components';
import { PlannerSection } from './components/PlannerSection';

export function PlannerScreen() {
  const queryClient = useQueryClient();
  return (
    <Screen header={<Header title="Test planner" />}>
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        <PlannerSection />
      </ScrollBody>
    </Screen>
  );
}
