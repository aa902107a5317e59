import { signIn } from '../support/api';
import { expectText, findField, pressButton, pressChoice, selectTab } from '../support/controls';
import { raiseDoubt, submitAttempt } from '../support/doubts';
import { publishExam, submitExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import { createEmptyInstitute, generateEmail, type Institute } from '../support/institute';
import { chooseStudentList } from '../support/management';
import { openIdentityCheck, takeSelfie } from '../support/proctoring';
import { captureScreen, waitUntilLoaded } from '../support/screenshots';

const STUDENT_NAME = 'Venkatanarasimharaju Subramaniam Chandrasekharan';
const EXAM_TITLE = 'अखिल भारतीय NEET पूर्ण पाठ्यक्रम मॉक टेस्ट 12: Electromagnetic induction';
const HINDI_QUESTION = {
  type: 'multi' as const,
  text: 'एक समान चुम्बकीय क्षेत्र में घूमती हुई कुंडली में प्रेरित विद्युत वाहक बल किन राशियों पर निर्भर करता है?',
  options: [
    { id: 'a', text: 'कुंडली में फेरों की संख्या और उसके अनुप्रस्थ काट के क्षेत्रफल पर' },
    { id: 'b', text: 'कोणीय वेग पर' },
    { id: 'c', text: 'परिपथ के प्रतिरोध पर' },
  ],
  correct: ['a', 'b'],
};

/** Gives the institute, its batch and its subject long names, and enrols a student with one. */
async function createLongRecords({ manager, batchId, subjectId, createStudent }: Institute) {
  const path = `/institutes/${manager.session.institute.id}`;
  await manager.patch(path, {
    name: 'Shri Ramakrishna Paramahamsa Institute of Medical and Engineering Entrance Studies',
  });
  await manager.patch(`${path}/batches/${batchId}`, {
    name: 'NEET 2028 repeaters, Hindi medium, weekend mornings',
  });
  await manager.patch(`${path}/subjects/${subjectId}`, {
    name: 'भौतिक विज्ञान: Electricity and magnetism',
  });
  const student = await createStudent(STUDENT_NAME);
  await manager.post('/invoices', {
    memberId: student.id,
    title: 'Two-year residential programme with hostel and test series',
    amount: '1234567.50',
    dueDate: '2099-01-31',
  });
  return student;
}

test('extremes-student', async ({ institute, openPhone }) => {
  const student = await createLongRecords(institute);
  await publishExam(institute, Array(180).fill(HINDI_QUESTION), {
    title: EXAM_TITLE,
    durationMin: 170,
    proctored: true,
  });
  const page = await openPhone(student, { permissions: ['camera'] });
  await waitUntilLoaded(page);
  await captureScreen(page, 'extremes-student-home');
  await pressButton(page, /₹/);
  await waitUntilLoaded(page);
  await captureScreen(page, 'extremes-student-fees');
  await pressButton(page, 'Back');
  await selectTab(page, 'More');
  await captureScreen(page, 'extremes-student-more');

  await selectTab(page, 'Home');
  await openIdentityCheck(page);
  await expectText(page, 'One face found');
  await captureScreen(page, 'extremes-identity');
  await takeSelfie(page);
  await pressButton(page, 'All questions');
  await pressButton(page, /^Question 148:/);
  await pressChoice(page, 'कोणीय वेग पर');
  await captureScreen(page, 'extremes-player');
  await pressButton(page, 'All questions');
  await expect(page.getByRole('button', { name: /^Question 148:/ })).toBeInViewport();
  await captureScreen(page, 'extremes-palette');
  await pressButton(page, 'Close');
  await submitExam(page);
  await expectText(page, 'Your score');
  await captureScreen(page, 'extremes-result');
});

test('extremes-staff', async ({ institute, openPhone }) => {
  const student = await createLongRecords(institute);
  const exam = await publishExam(institute, [HINDI_QUESTION], {
    title: EXAM_TITLE,
    kind: 'practice',
  });
  const studentPage = await openPhone(student, await submitAttempt(student, exam, 'c'));
  await raiseDoubt(studentPage, 'प्रतिरोध पर निर्भर क्यों नहीं करता?', { disputesKey: true });

  const page = await openPhone(institute.manager);
  for (const tab of ['Home', 'People', 'Fees', 'Reports']) {
    await selectTab(page, tab);
    await waitUntilLoaded(page);
    await captureScreen(page, `extremes-management-${tab.toLowerCase()}`);
  }
  await selectTab(page, 'More');
  await pressButton(page, 'Doubts');
  await pressButton(page, /says the key is wrong/);
  await waitUntilLoaded(page);
  await captureScreen(page, 'extremes-doubt-group');

  const examRoute = { screen: 'ExamDetail', params: { examId: exam.id } };
  const teacherPage = await openPhone(institute.teacher, examRoute);
  await waitUntilLoaded(teacherPage);
  await captureScreen(teacherPage, 'extremes-exam-detail');
  await pressButton(teacherPage, 'Live monitor');
  await waitUntilLoaded(teacherPage);
  await captureScreen(teacherPage, 'extremes-monitor');
});

test('extremes-enrolment', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.manager, { screen: 'StudentImport' });
  const rows = Array.from({ length: 5000 }, (_, index) => `छात्र ${index + 1},${generateEmail()}`);
  await chooseStudentList(page, ['Name,Email', ...rows]);
  await pressButton(page, 'Enrol 5,000 students');
  await pressButton(page, 'Done');
  await selectTab(page, 'People');
  await expectText(page, '5,000 students');
  await captureScreen(page, 'extremes-enrolment');
});

test('new-institute', async ({ openPhone }) => {
  const manager = await createEmptyInstitute();
  const createMember = async (role: string, name: string) =>
    signIn((await manager.post('/members', { role, name, email: generateEmail() })).email);

  const managerPage = await openPhone(manager);
  await expectText(managerPage, 'Set up your institute');
  await captureScreen(managerPage, 'new-institute-management');
  await pressButton(managerPage, 'Next: add subjects');
  await expectText(managerPage, 'Add a subject');
  await captureScreen(managerPage, 'new-institute-subjects');

  const teacherPage = await openPhone(await createMember('teacher', 'Vikram Nair'));
  await expectText(teacherPage, 'Set your first test');
  await captureScreen(teacherPage, 'new-institute-teacher');
  await pressButton(teacherPage, 'Write a question');
  await expect(findField(teacherPage, 'Question')).toBeVisible();

  const studentPage = await openPhone(await createMember('student', 'आशा राव'));
  await expectText(studentPage, /^You’re not in a batch yet/);
  await captureScreen(studentPage, 'new-institute-student');
  await pressButton(studentPage, 'Contact institute');
  await expectText(studentPage, 'Admissions');
});
