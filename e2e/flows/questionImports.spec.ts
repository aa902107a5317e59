import {
  chooseFile,
  expectText,
  findField,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { TASK_TIMEOUT } from '../support/environment';
import { saveAndPublishExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import { buildDemoPaper } from '../support/questionImports';

test('a PDF paper becomes a published test', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.teacher);
  await selectTab(page, 'Questions');
  await pressButton(page, 'Import');
  await expectText(page, 'Physics');
  await chooseFile(page, () => pressButton(page, /^PDF paper/), await buildDemoPaper());
  await expectText(page, /3 × 10⁸ m\/s/, TASK_TIMEOUT);

  await pressButton(page, 'Paste answer key');
  await findField(page, 'Answer key').fill('2-A');
  await pressButton(page, 'Fill in answers');
  await expectText(page, '1 answer filled in');

  await page.reload();
  await selectTab(page, 'Questions');
  await pressButton(page, 'Import');
  await pressButton(page, /^mock-8-physics/);
  await pressButton(page, 'Add 5 to bank');
  await pressButton(page, 'Create a test from these');
  await findField(page, 'Title').fill('Mock 8');
  await pressButton(page, 'Batches: Choose');
  await pressChoice(page, 'Batch A');
  await pressButton(page, 'Done');
  await saveAndPublishExam(page);

  const [exam] = (await institute.teacher.get('/exams')).items;
  const student = await institute.createStudent();
  expect((await student.post('/attempts', { examId: exam.id })).questions).toHaveLength(5);
});
