import type { Account } from '../support/api';
import { chooseFile, expectText, findField, pressButton, selectTab } from '../support/controls';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { buildDemoPaper } from '../support/questionImports';
import {
  captureScreen,
  captureScreenStates,
  scrollDown,
  waitUntilLoaded,
} from '../support/screenshots';

const PARSING_TIMEOUT = { timeout: 30_000 };
const SHEET = String.raw`Question;A;B;C;D;Answer;Subject
Simplify 3x − 2x.;x;5x;6x;#NAME?;A;
Evaluate \(\int_0^1 x^2\,dx\).;\(\frac{1}{3}\);\(\frac{1}{2}\);\(\sqrt{2}\);1;A;
What is 6 ÷ 3?;2;3;4;6;2;Maths
How many seconds are there in an hour?;;;;;;`;
const EQUATIONS = String.raw`If \(A=\begin{pmatrix}1&2\\3&4\end{pmatrix}\) and \(x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}\), find \(\overline{PQ}\cdot\vec{v}\) and v\(_{max}\) when \(\begin{vmatrix}a&0&1\\0&y&2\\1&1&1\end{vmatrix}=0\). A mistake stays as typed: \(\frac{1\).`;

captureScreenStates('import-questions', { role: 'teacher', screen: 'ImportQuestions' });
captureScreenStates('import-review', {
  role: 'teacher',
  screen: 'ImportReview',
  getParams: async (teacher: Account) => ({
    importId: (await teacher.get('/questions/imports')).items[0].id,
  }),
});

test('import-paper', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.teacher, { screen: 'ImportQuestions' });
  await expectText(page, 'Physics');
  await page.route(`${API_URL}/questions/imports`, async route => {
    if (route.request().method() === 'POST') {
      await captureScreen(page, 'import-uploading');
    }
    await route.continue();
  });
  const json = { id: '', fileName: 'mock-8-physics.pdf', status: 'parsing', progress: 0.45 };
  await page.route(`${API_URL}/questions/imports/*`, route =>
    route.fulfill({ json, headers: { 'x-request-id': '1', 'access-control-expose-headers': '*' } }),
  );
  await chooseFile(page, () => pressButton(page, /^PDF paper/), await buildDemoPaper());
  await expectText(page, '45%');
  await captureScreen(page, 'import-parsing');
  await page.unrouteAll();

  await selectTab(page, 'Needs a look 1');
  await waitUntilLoaded(page);
  await captureScreen(page, 'import-needs-a-look');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'import-draft-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Paste answer key');
  await captureScreen(page, 'import-answer-key');
  await pressButton(page, 'Close');
  await pressButton(page, 'Set subject, topic and marks');
  await captureScreen(page, 'import-set-many');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add 4 to bank');
  await selectTab(page, 'Added 4');
  await captureScreen(page, 'import-added');
  await pressButton(page, 'Discard import');
  await captureScreen(page, 'import-discard');
});

test('import-other-sources', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.teacher, { screen: 'ImportQuestions' });
  await expectText(page, 'Physics');
  const file = { name: 'unit-test.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) };
  await chooseFile(page, () => pressButton(page, /^Spreadsheet/), file);
  await expectText(page, 'All 4', PARSING_TIMEOUT);
  await captureScreen(page, 'import-formula-error');
  await scrollDown(page, 340);
  await captureScreen(page, 'import-spreadsheet');
  await pressButton(page, 'Back');

  await chooseFile(page, () => pressButton(page, /^PDF paper/), { ...file, name: 'broken.pdf' });
  await expectText(page, 'Couldn’t read this file', PARSING_TIMEOUT);
  await captureScreen(page, 'import-failed');
  await pressButton(page, 'Choose another file');

  await pressButton(page, /^Photo/);
  await chooseFile(
    page,
    () => pressButton(page, 'Take a photo'),
    'dev/fakeApi/fixtures/picture.png',
  );
  await expectText(page, 'Remove picture');
  await scrollDown(page, 280);
  await captureScreen(page, 'import-photo');
  await pressButton(page, 'Remove picture');
  await findField(page, 'Question').fill(EQUATIONS);
  await expectText(page, 'Preview');
  await captureScreen(page, 'question-editor-equations');
});
