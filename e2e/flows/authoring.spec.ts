import { signIn } from '../support/api';
import {
  chooseFile,
  expectText,
  findField,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { saveAndPublishExam, startExam, submitExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import { createEmptyInstitute, generateEmail } from '../support/institute';

test('acceptance 1: in an empty institute, a new question is the bank’s one item', async ({
  openPhone,
}) => {
  const manager = await createEmptyInstitute();
  const teacher = await manager.post('/members', {
    role: 'teacher',
    name: 'Vikram',
    email: generateEmail(),
  });
  const page = await openPhone(await signIn(teacher.email));

  await selectTab(page, 'Questions');
  await pressButton(page, 'Add a question');
  await pressButton(page, 'New subject');
  await findField(page, 'Subject name').fill('Physics');
  await pressButton(page, 'Add subject');
  await expect(page.getByRole('dialog')).toBeHidden();
  await findField(page, 'Question').fill('What is the SI unit of force?');
  for (const [letter, text] of Object.entries({
    A: 'Newton',
    B: 'Joule',
    C: 'Watt',
    D: 'Pascal',
  })) {
    await findField(page, `Option ${letter}`).fill(text);
  }
  await pressChoice(page, 'Mark option A correct');
  await pressButton(page, 'Save question');

  await expectText(page, '1 question');
  await expectText(page, 'What is the SI unit of force?');
});

test('a file that is no image is refused and the form keeps its text', async ({
  institute,
  openPhone,
}) => {
  const page = await openPhone(institute.teacher, { screen: 'QuestionEditor' });
  await findField(page, 'Question').fill('Name this circuit.');

  await pressButton(page, 'Add a picture');
  await chooseFile(page, () => pressButton(page, 'Choose from photos'), {
    name: 'circuit.png',
    mimeType: 'image/png',
    buffer: Buffer.from('<html>'),
  });

  await expectText(page, /isn’t a picture we can read/);
  await expect(findField(page, 'Question')).toHaveValue('Name this circuit.');
});

test('the demo teacher publishes a test that the demo student takes', async ({ openPhone }) => {
  const title = `Optics quiz ${Date.now()}`;
  const teacherPage = await openPhone(await signInDemoAccount('teacher'));
  await selectTab(teacherPage, 'Exams');
  await pressButton(teacherPage, 'New test');
  await findField(teacherPage, 'Title').fill(title);
  await pressButton(teacherPage, 'Batches: Choose');
  await pressChoice(teacherPage, /JEE \d+ A/);
  await pressButton(teacherPage, 'Done');
  await pressButton(teacherPage, 'Questions: Choose');
  await selectTab(teacherPage, 'Physics');
  await selectTab(teacherPage, 'Optics 4');
  await pressButton(teacherPage, 'Select all 4');
  await expectText(teacherPage, '4 selected');
  await pressButton(teacherPage, 'Done');
  await saveAndPublishExam(teacherPage);

  const studentPage = await openPhone(await signInDemoAccount('student'));
  await startExam(studentPage, title);
  await submitExam(studentPage);

  await expectText(studentPage, '0 / 16');
});
