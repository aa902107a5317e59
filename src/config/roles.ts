import type { Schemas } from '../api/types';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
  student: 'Student',
  teacher: 'Teacher',
  management: 'Management',
};
