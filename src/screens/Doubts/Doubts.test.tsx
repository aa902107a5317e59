import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakeApi';
import { createApiError, createPage } from '../../../dev/fakeApi/FakeServer';
import { createContent, FILES_BY_KIND } from '../../../dev/fakeApi/fixtures/content';
import { createDoubt, createDoubtAnswer } from '../../../dev/fakeApi/fixtures/doubts';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../testing/renderApp';
import { MEBIBYTE } from '../../utils/fileSizes';

const VIDEO_FILE = {
  uri: 'file:///a.mp4',
  name: 'a.mp4',
  mimeType: 'video/mp4',
  sizeBytes: MEBIBYTE,
};

async function openDoubtForm(server = createFakeApi()) {
  await renderApp({
    role: 'student',
    screen: 'Result',
    params: { attemptId: 'attempt-1' },
    server,
  });
  await pressButton('Raise doubt: question 1');
  return server;
}

async function openAnswerForm() {
  const app = await renderApp({
    role: 'teacher',
    screen: 'DoubtGroup',
    params: { targetId: 'question-1' },
  });
  await pressButton('Answer 1 student');
  await typeText('Your answer', 'Red is longest.');
  return app;
}

test('a student can say that the key looks wrong', async () => {
  const server = await openDoubtForm();
  await typeText('Your doubt', 'Why red?');
  await pressControl('switch', /key looks wrong/);
  await pressButton('Send doubt');
  expect(server.listCalls('post /doubts')).toMatchObject([
    {
      body: {
        questionId: 'question-1',
        attemptId: 'attempt-1',
        text: 'Why red?',
        disputesKey: true,
      },
    },
  ]);
});

test('a doubt on a lecture names the content item', async () => {
  const contentId = createContent().id;
  const { server } = await renderApp({
    role: 'student',
    screen: 'ContentPlayer',
    params: { contentId },
  });
  await pressButton(/Raise doubt/);
  await typeText('Your doubt', 'Why?');
  await pressButton('Send doubt');
  expect(server.listCalls('post /doubts')).toMatchObject([{ body: { contentId } }]);
});

test('the form shows an existing answer', async () => {
  const server = createFakeApi();
  server.setRoute('get', '/doubts/answers', () => createPage([createDoubtAnswer()]));
  await openDoubtForm(server);
  expect(screen.getByText(createDoubtAnswer().text)).toBeOnTheScreen();
});

test('a failed send keeps the doubt', async () => {
  const server = await openDoubtForm();
  server.setRoute('post', '/doubts', () => Promise.reject(createApiError(500, 'internal_error')));
  await typeText('Your doubt', 'Why red?');
  await pressButton('Send doubt');
  expect(screen.getByLabelText('Your doubt')).toHaveDisplayValue('Why red?');
});

test('doubt:answered updates the student’s list', async () => {
  const { server } = await renderApp({ role: 'student', screen: 'StudentDoubts' });
  const answer = createDoubtAnswer();
  server.setRoute('get', '/doubts', () =>
    createPage([createDoubt({ status: 'answered', answer })]),
  );
  act(() => server.emitEvent('doubt:answered', { ...answer, answerId: answer.id }));
  await advanceTime(10);
  expect(screen.getByText(answer.text)).toBeOnTheScreen();
});

test('a group shows what each student picked', async () => {
  await renderApp({ role: 'teacher' });
  await pressButton(/1 open doubt/);
  await pressButton(/1 says the key is wrong/);
  expect(screen.getByText('Picked C')).toBeOnTheScreen();
});

test('an answer is sent with its uploaded video', async () => {
  const { server, platform } = await openAnswerForm();
  platform.files.pickDocument.mockResolvedValue(VIDEO_FILE);
  await pressButton('Attach video');
  await pressButton('Send answer');
  expect(server.listCalls('post /doubts/answers')).toMatchObject([
    { body: { questionId: 'question-1', mediaUrl: FILES_BY_KIND.video.url } },
  ]);
});

test('an answer cannot be sent during an upload', async () => {
  const { server, platform } = await openAnswerForm();
  server.setRoute('post', '/doubts/recordings', () => new Promise(() => {}));
  platform.files.pickDocument.mockResolvedValue(VIDEO_FILE);
  await pressButton('Attach video');
  expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled();
});

test('a recording over the limit is refused before it is uploaded', async () => {
  const { server, platform } = await openAnswerForm();
  platform.files.pickDocument.mockResolvedValue({ ...VIDEO_FILE, sizeBytes: 101 * MEBIBYTE });
  await pressButton('Attach video');
  expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
  expect(server.listCalls('post /doubts/recordings')).toEqual([]);
});
