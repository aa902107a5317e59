import { confirmDialog, expectText, pressButton, pressChoice } from '../support/controls';
import { publishExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import { leaveAndReturn, openIdentityCheck, takeSelfie } from '../support/proctoring';

test('acceptance 5: a locked student is readmitted with the remaining time', async ({
  institute,
  openPhone,
}) => {
  const { teacher } = institute;
  const exam = await publishExam(institute, [{}, {}], { proctored: true });
  const teacherPage = await openPhone(teacher, {
    screen: 'LiveMonitor',
    params: { examId: exam.id },
  });
  const studentPage = await openPhone(await institute.createStudent(), { permissions: ['camera'] });
  await openIdentityCheck(studentPage);
  await takeSelfie(studentPage);
  await pressButton(studentPage, 'Next');
  await pressChoice(studentPage, 'Red');

  for (let warningCount = 0; warningCount < 2; warningCount++) {
    await leaveAndReturn(studentPage);
    await confirmDialog(studentPage, 'Back to the test');
  }
  await leaveAndReturn(studentPage);
  await expectText(studentPage, 'Your test is locked');
  await expectText(teacherPage, 'Left the app 3 times');
  const [locked] = (await teacher.get(`/exams/${exam.id}/monitor`)).items;

  await pressButton(teacherPage, 'Readmit Asha Rao');
  await pressButton(teacherPage, 'Readmit student');

  await expectText(studentPage, 'Question 2 of 2');
  await expect(studentPage.getByRole('radio', { name: 'Red' })).toBeChecked();
  const { student, readmissions } = await teacher.get(
    `/attempts/${locked.attemptId}/proctor-report`,
  );
  const remainingAtLockMs = Date.parse(locked.deadline) - Date.parse(locked.lockedAt);
  const remainingAtReadmitMs = Date.parse(student.deadline) - Date.parse(readmissions[0].at);
  expect(Math.abs(remainingAtReadmitMs - remainingAtLockMs)).toBeLessThan(250);
});
