import { screen } from '@testing-library/react-native';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { createQuestion } from '../../../../dev/fakeApi/fixtures/exams';
import { pressButton, renderApp, typeText } from '../../../testing/renderApp';

function renderEditor() {
  return renderApp({
    role: 'teacher',
    screen: 'QuestionEditor',
    params: { question: createQuestion() },
  });
}

async function saveQuestion(server) {
  await pressButton('Save question');
  return server.listCalls('patch /questions/{id}')[0].body;
}

async function saveRejectedText() {
  const { server } = await renderEditor();
  server.setRoute('patch', '/questions/{id}', () =>
    Promise.reject(createApiError(422, 'string_too_long', 'text')),
  );
  await typeText('Question', 'A long question');
  await pressButton('Save question');
}

test('a rejected field shows its error', async () => {
  await saveRejectedText();
  expect(screen.getByText('This is too long.')).toBeOnTheScreen();
});

test('a rejected field keeps its text', async () => {
  await saveRejectedText();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('A long question');
});

test('removing the correct option removes it from the key', async () => {
  const { server } = await renderEditor();
  await pressButton('Remove option A');
  expect((await saveQuestion(server)).correct).toEqual([]);
});

test('an uploaded picture is saved with its option', async () => {
  const { server, platform } = await renderEditor();
  platform.imagePicker.pickImage.mockResolvedValue({ uri: 'file:///photo.jpg' });
  server.setRoute('post', '/images', () => ({ url: '/images/new', width: 1, height: 1 }));
  await pressButton('Add a picture to option B');
  await pressButton('Take a photo');
  expect((await saveQuestion(server)).options[1].imageUrl).toBe('/images/new');
});

test('an equation is previewed as it is typed', async () => {
  await renderEditor();
  await typeText('Option A', '\\(x^3\\)');
  expect(await screen.findByLabelText('x cubed')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor();
  await typeText('Topic', 'Light');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Delete', 1],
  ['Cancel', 0],
])('pressing %s in the delete dialog sends %i requests', async (label, expectedCount) => {
  const { server } = await renderEditor();
  await pressButton('Delete question');
  await pressButton(label);
  expect(server.listCalls('delete /questions/{id}')).toHaveLength(expectedCount);
});
