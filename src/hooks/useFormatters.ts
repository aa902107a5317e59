import { useMemo } from 'react';
import { useAppServices } from '../context/AppContext';
import { useSession } from '../context/MemberContext';
import { createFormatters, type Formatters } from '../utils/formatters';

export function useFormatters(): Formatters {
  const { institute } = useSession();
  const { clock } = useAppServices();
  return useMemo(() => createFormatters(institute, clock.getNow), [institute, clock]);
}
