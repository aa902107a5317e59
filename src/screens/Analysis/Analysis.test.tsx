import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakeApi';
import { createApiError } from '../../../dev/fakeApi/FakeServer';
import {
  createAnalysis,
  createQuestionAnalysis,
  createStaffQuestion,
  REGRADE_EFFECT,
} from '../../../dev/fakeApi/fixtures/analysis';
import { createResult } from '../../../dev/fakeApi/fixtures/exams';
import { pressButton, pressControl, renderApp } from '../../testing/renderApp';
import { getDifficultyBadge } from './analysisText';

function renderAnalysis(server = createFakeApi()) {
  return renderApp({
    role: 'teacher',
    screen: 'ExamAnalysis',
    params: { examId: 'exam-1' },
    server,
  });
}

async function previewKeyCorrection(server = createFakeApi()) {
  const params = { examId: 'exam-1', examTitle: 'Mock 1', question: createStaffQuestion() };
  await renderApp({ role: 'teacher', screen: 'Regrade', params, server });
  await pressControl('radio', /Blue/);
  await pressButton('Preview changes');
  return server;
}

test.each([
  [-0.1, 'Hard'],
  [0.3, 'Medium'],
  [0.71, 'Easy'],
])('a facility of %d is called %s', (facility, expectedLabel) => {
  expect(getDifficultyBadge(createQuestionAnalysis({ facility })).label).toBe(expectedLabel);
});

test('the overview names a suspected key by its letter', async () => {
  await renderAnalysis();
  expect(screen.getByText('Strong students chose C: check the key')).toBeOnTheScreen();
});

test('an exam without submissions shows the empty state', async () => {
  const server = createFakeApi();
  const attendance = { submittedCount: 0, unfinishedCount: 2, absentCount: 0 };
  server.setRoute('get', '/exams/{id}/analysis', () => createAnalysis({ attendance }));
  await renderAnalysis(server);
  expect(screen.getByText(/when the first student submits/)).toBeOnTheScreen();
});

test('a rank row opens the paper under the student’s name', async () => {
  const { server } = await renderAnalysis();
  server.setRoute('get', '/attempts/{id}/result', () => createResult({ studentName: 'Asha Rao' }));
  await pressControl('tab', 'Ranks');
  await pressButton(/Asha Rao/);
  expect(screen.getByRole('heading', { name: 'Asha Rao' })).toBeOnTheScreen();
});

test('the rank list is shared as a CSV file', async () => {
  const { platform } = await renderAnalysis();
  await pressButton('Export');
  await pressButton('Export: Rank list');
  expect(platform.files.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ text: expect.stringContaining('Asha Rao,4') }),
  );
});

test('the preview counts the changes before anything is regraded', async () => {
  const server = await previewKeyCorrection();
  expect(screen.getByText('17 scores and 9 ranks would change')).toBeOnTheScreen();
  expect(server.listCalls('post /exams/{id}/regrades')).toEqual([]);
});

test('an unchanged marking cannot be applied', async () => {
  const server = createFakeApi();
  server.setRoute('post', '/exams/{id}/regrades/preview', () => ({
    ...REGRADE_EFFECT,
    changesMarking: false,
  }));
  await previewKeyCorrection(server);
  expect(screen.getByText(/already marked this way/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Regrade now' })).toBeNull();
});

test('after a regrade, the bank can be given the same key', async () => {
  const server = await previewKeyCorrection();
  await pressButton('Regrade now');
  await pressButton('Correct bank');
  expect(server.listCalls('patch /questions/{id}')).toMatchObject([{ body: { correct: ['C'] } }]);
});

test('a refused key is reported beside the options', async () => {
  const server = createFakeApi();
  server.setRoute('post', '/exams/{id}/regrades/preview', () => {
    throw createApiError(422, 'no_correct_answer', 'correct');
  });
  await previewKeyCorrection(server);
  expect(screen.getByText('Every question needs a correct answer.')).toBeOnTheScreen();
});
