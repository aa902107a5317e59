import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import { sendRequest, signIn, type Account } from './api';

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates an institute with nothing in it, and returns its manager. */
export async function createEmptyInstitute(name = 'Hillview School'): Promise<Account> {
  const managerContact = generateEmail();
  await sendRequest('POST', '/dev/institutes', {
    institute: { name, timezone: 'Asia/Kolkata', currency: 'INR', country: 'IN' },
    managerName: 'Meera',
    managerContact,
  });
  return signIn(managerContact);
}

/** Creates an institute with one teacher, classroom, batch and subject, and no students. */
export async function createInstitute() {
  const manager = await createEmptyInstitute();
  const path = `/institutes/${manager.session.institute.id}`;

  async function createMember(fields: Schemas['MemberCreate']) {
    const member = await manager.post('/members', { email: generateEmail(), ...fields });
    return signIn(member.email);
  }

  const teacher = await createMember({ role: 'teacher', name: 'Vikram Nair' });
  const classroom = await manager.post(`${path}/classrooms`, {
    name: 'Room 1',
    teacherIds: [teacher.id],
  });
  const batch = await manager.post(`${path}/batches`, {
    name: 'Batch A',
    classroomId: classroom.id,
  });
  const subject = await manager.post(`${path}/subjects`, { name: 'Physics' });

  return {
    manager,
    teacher,
    classroomId: classroom.id as string,
    batchId: batch.id as string,
    subjectId: subject.id as string,
    createStudent: (name = 'Asha Rao') =>
      createMember({ role: 'student', name, batchIds: [batch.id] }),
  };
}

export type Institute = Awaited<ReturnType<typeof createInstitute>>;
