import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { pressButton } from './controls';
import type { PhoneOptions } from './fixtures';
import type { Institute } from './institute';

export const MEDIA_PERMISSIONS = ['camera', 'microphone'];

export function scheduleClass(
  { teacher, classroomId, subjectId }: Institute,
  fields: Partial<Schemas['LiveClassCreate']> = {},
): Promise<Schemas['LiveClassResponse']> {
  return teacher.post('/live-classes', {
    title: 'Rotational motion',
    classroomId,
    subjectId,
    startsAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + 60 * 60_000).toISOString(),
    ...fields,
  });
}

export function getRoomOptions(liveClassId: string): PhoneOptions {
  return { screen: 'LiveClassRoom', params: { liveClassId }, permissions: MEDIA_PERMISSIONS };
}

export async function letStudentSpeak(teacherPage: Page, studentPage: Page) {
  await pressButton(studentPage, 'Raise hand');
  await teacherPage.getByRole('heading', { name: 'Raised hands' }).waitFor();
  await teacherPage.getByRole('button', { name: 'Let speak: Asha Rao' }).first().click();
  await studentPage.getByRole('button', { name: 'Unmute' }).waitFor();
}
