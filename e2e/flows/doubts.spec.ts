import { listMessages } from '../support/api';
import { expectText, findField, pressButton, pressChoice } from '../support/controls';
import { raiseDoubt, submitAttempt } from '../support/doubts';
import { TASK_TIMEOUT } from '../support/environment';
import { publishExam } from '../support/exams';
import { expect, test } from '../support/fixtures';

const ANSWER = 'Red light is about 700 nm.';

test('acceptance 8: one answer resolves three doubts and notifies their students', async ({
  institute,
  openPhone,
}) => {
  test.slow();
  const exam = await publishExam(institute, [{}], { kind: 'practice' });
  const phones = [];
  for (const name of ['Asha Rao', 'Dev Patel', 'Sana Iqbal']) {
    const student = await institute.createStudent(name);
    const page = await openPhone(student, await submitAttempt(student, exam, 'Blue'));
    await raiseDoubt(page, 'Why not blue?');
    await pressButton(page, 'Back');
    phones.push({ student, page });
  }

  const teacherPage = await openPhone(institute.teacher);
  await pressButton(teacherPage, /3 open doubts/);
  await pressButton(teacherPage, /3 doubts/);
  await pressButton(teacherPage, 'Answer 3 students');
  await findField(teacherPage, 'Your answer').fill(ANSWER);
  await pressButton(teacherPage, 'Send answer');
  await expectText(teacherPage, 'Answered · 3');

  for (const { student, page } of phones) {
    await expectText(page, '1 answer');
    await pressButton(page, /^Notifications, \d unread/);
    await pressButton(page, /Vikram Nair answered your doubt/);
    await expectText(page, 'Answered');
    await expectText(page, ANSWER);
    await expect
      .poll(() => listMessages(student.session.member.email!), TASK_TIMEOUT)
      .toContainEqual(expect.objectContaining({ body: expect.stringContaining(ANSWER) }));
  }
});

test('a disputed key is regraded, and the student sees the new score', async ({
  institute,
  openPhone,
}) => {
  const exam = await publishExam(institute, [{}], { kind: 'practice' });
  const student = await institute.createStudent();
  const page = await openPhone(student, await submitAttempt(student, exam, 'Blue'));
  await expectText(page, '−1 / 4');
  await raiseDoubt(page, 'It should be blue.', { disputesKey: true });

  const teacherPage = await openPhone(institute.teacher, { screen: 'DoubtGroups' });
  await pressButton(teacherPage, /1 says the key is wrong/);
  await pressButton(teacherPage, /Regrade this question/);
  await pressChoice(teacherPage, 'Blue');
  await pressButton(teacherPage, 'Preview changes');
  await expectText(teacherPage, '1 score and 0 ranks would change');
  await pressButton(teacherPage, 'Regrade now');
  await pressButton(teacherPage, 'Correct bank');
  await expectText(teacherPage, 'Key changed from A to C');

  await expectText(page, '4 / 4', TASK_TIMEOUT);
  const bankQuestion = await institute.teacher.get(`/questions/${exam.questionIds[0]}`);
  expect(bankQuestion.correct).toEqual(['Blue']);
});
