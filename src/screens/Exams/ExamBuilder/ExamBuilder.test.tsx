import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createApiError, createPage } from '../../../../dev/fakeApi/FakeServer';
import { createExam } from '../../../../dev/fakeApi/fixtures/exams';
import { pressButton, renderApp, typeText } from '../../../testing/renderApp';

function renderBuilder(params = {}, server = createFakeApi()) {
  return renderApp({ role: 'teacher', screen: 'ExamBuilder', params, server });
}

test('an exam needs a question', async () => {
  await renderBuilder();
  await pressButton('Save draft');
  expect(screen.getByText('Add at least one question.')).toBeOnTheScreen();
});

test('Select all adds every matching question', async () => {
  await renderBuilder();
  await pressButton('Questions: Choose');
  await pressButton('Select all 3');
  await pressButton('Done');
  expect(screen.getByText('3 questions')).toBeOnTheScreen();
});

test('a refused window is explained in the teacher’s words', async () => {
  const { server } = await renderBuilder({ exam: createExam() });
  server.setRoute('patch', '/exams/{id}', () =>
    Promise.reject(createApiError(422, 'invalid_window', 'closesAt')),
  );
  await pressButton('Save changes');
  expect(screen.getByText('The test must close after it opens.')).toBeOnTheScreen();
});

test('an overlapping exam is named', async () => {
  const server = createFakeApi();
  server.setRoute('post', '/exams/overlaps', () => createPage([createExam({ title: 'Mock 2' })]));
  await renderBuilder({ exam: createExam() }, server);
  expect(screen.getByText(/also have Mock 2/)).toBeOnTheScreen();
});

test('the preview uses the unsaved marking scheme', async () => {
  const { server } = await renderBuilder({ exam: createExam() });
  await typeText('Marks each', '2,5');
  await pressButton('Preview');
  expect(server.listCalls('post /exams/preview')).toMatchObject([
    { body: { marksOverride: '2.5', negativeOverride: null } },
  ]);
});
