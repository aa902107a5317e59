import { useSyncExternalStore } from 'react';
import type { PersistedRecords } from '../../../utils/PersistedRecords';

/** One record of `records`. Changes to the others cause no render. */
export function useRecord<Item extends { id: string }>(
  records: PersistedRecords<Item>,
  id: string,
): Item | undefined {
  return useSyncExternalStore(records.subscribe, () => records.findRecord(id));
}
