import { listMessages } from '../support/api';
import { expectText, pressButton } from '../support/controls';
import { TASK_TIMEOUT } from '../support/environment';
import { getTimeAfter, publishExam } from '../support/exams';
import { expect, test } from '../support/fixtures';

test('a test published inside its lead time is emailed, and the teacher sees that', async ({
  institute,
  openPhone,
}) => {
  const { email } = (await institute.createStudent()).session.member;
  const exam = await publishExam(institute, [{}], { opensAt: getTimeAfter(1800) });

  await expect
    .poll(async () => (await listMessages(email!)).map(({ subject }) => subject), TASK_TIMEOUT)
    .toEqual(['Upcoming test: Unit test', 'Your sign-in code']);
  const page = await openPhone(institute.teacher, {
    screen: 'ExamDetail',
    params: { examId: exam.id },
  });
  await expectText(page, 'All sent', TASK_TIMEOUT);
});

test('a release reaches the open app, and its notification opens the result', async ({
  institute,
  openPhone,
}) => {
  const student = await institute.createStudent();
  const exam = await publishExam(institute, [{}]);
  const attempt = await student.post('/attempts', { examId: exam.id });
  await student.post(`/attempts/${attempt.id}/submit`);
  const page = await openPhone(student);
  await expectText(page, 'No tests today');

  await institute.teacher.patch(`/exams/${exam.id}`, { closesAt: getTimeAfter(0) });
  await institute.teacher.post(`/exams/${exam.id}/release`);

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /Results are out: Unit test/);
  await expectText(page, '0 / 4');
});
