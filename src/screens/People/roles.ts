import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';

export const ROLE_NOUNS: Record<Schemas['Role'], string> = {
  student: 'student',
  teacher: 'teacher',
  management: 'manager',
};

export const ROLE_TONES: Record<Schemas['Role'], Tone> = {
  student: 'info',
  teacher: 'review',
  management: 'accent',
};
