import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { Screen, ScrollBody } from '../../../components';
import { HomeHeader } from './HomeHeader';

/** The frame of each role's home. Its sections load their own data, and one pull refreshes all. */
export function HomeScreen({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>{children}</ScrollBody>
    </Screen>
  );
}
