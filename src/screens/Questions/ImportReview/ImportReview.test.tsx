import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import {
  createDraft,
  createQuestionImport,
} from '../../../../dev/fakeApi/fixtures/questionImports';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../testing/renderApp';

function renderReview(fields?) {
  const server = createFakeApi();
  if (fields) {
    server.setRoute('get', '/questions/imports/{id}', () => createQuestionImport(fields));
  }
  return renderApp({
    role: 'teacher',
    screen: 'ImportReview',
    params: { importId: 'import' },
    server,
  });
}

function getLastUpdate(server) {
  return server.listCalls('patch /questions/imports/{id}/drafts').at(-1).body;
}

test('the drafts replace the progress card when parsing ends', async () => {
  const { server } = await renderReview({ status: 'parsing', progress: 0.4, drafts: [] });
  expect(screen.getByText('40%')).toBeOnTheScreen();
  server.setRoute('get', '/questions/imports/{id}', () => createQuestionImport());
  await advanceTime(600);
  expect(await screen.findByText('The unit of force is the')).toBeOnTheScreen();
});

test('a scan points to the photo route', async () => {
  await renderReview({ status: 'failed', errorCode: 'pdf_without_text' });
  await pressButton('Add from a photo');
  expect(screen.getByText('Take a photo')).toBeOnTheScreen();
});

test('a draft without an answer cannot be selected', async () => {
  await renderReview();
  await pressControl('checkbox', /Q2/);
  expect(screen.getByText('Give its answer first.')).toBeOnTheScreen();
});

test('uncertain text from a spreadsheet is explained as a formula error', async () => {
  const draft = createDraft(0, { pageNumber: null, rowNumber: 2, warnings: ['text_uncertain'] });
  await renderReview({ drafts: [draft] });
  expect(screen.getByText(/shows a formula error/)).toBeOnTheScreen();
});

async function answerFlaggedDraft() {
  await renderReview();
  await pressControl('tab', 'Needs a look 1');
  await pressControl('radio', 'Mark option B correct');
}

test('an answered draft stays under "Needs a look"', async () => {
  await answerFlaggedDraft();
  expect(screen.getByText('The unit of work is the')).toBeOnTheScreen();
});

test('an answered draft is selected', async () => {
  await answerFlaggedDraft();
  expect(screen.getByText('Add 2 to bank')).toBeOnTheScreen();
});

test('a selection that fails to save is rolled back', async () => {
  const { server } = await renderReview();
  server.setRoute('patch', '/questions/imports/{id}/drafts', () => Promise.reject(new Error()));
  await pressControl('checkbox', /Q1/);
  expect(screen.getByRole('checkbox', { name: /Q1/ })).toBeChecked();
});

test('a bulk edit sends only the filled fields, for the chosen range', async () => {
  const { server } = await renderReview();
  await pressButton('Set subject, topic and marks');
  await typeText('From no.', '2');
  await typeText('Marks', '3');
  await pressButton('Apply');
  expect(getLastUpdate(server)).toEqual({ draftIds: [1], marks: '3' });
});

test('key entries that fit no question are named', async () => {
  const { server } = await renderReview();
  server.setRoute('post', '/questions/imports/{id}/answer-key', () => ({
    drafts: [],
    unusedEntries: ['9-B'],
  }));
  await pressButton('Paste answer key');
  await typeText('Answer key', '9-B');
  await pressButton('Fill in answers');
  expect(screen.getByText(/didn’t fit a question: 9-B/)).toBeOnTheScreen();
});

test('an edited draft shows its new text in the list', async () => {
  await renderReview();
  await pressButton('Edit');
  await typeText('Question', 'The unit of energy is the');
  await pressButton('Save changes');
  expect(screen.getByText('The unit of energy is the')).toBeOnTheScreen();
});

test('added questions open in the exam builder', async () => {
  await renderReview();
  await pressButton('Add 1 to bank');
  await pressButton('Create a test from these');
  expect(screen.getByRole('button', { name: /^Questions: 1 / })).toBeOnTheScreen();
});
