import { screen } from '@testing-library/react-native';
import { createQuestion } from '../../../../dev/fakeApi/fixtures/exams';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';

function renderImports(params: object = { subjectId: createQuestion().subjectId }) {
  return renderApp({ role: 'teacher', screen: 'ImportQuestions', params });
}

async function takePhoto(platform) {
  platform.imagePicker.pickImage.mockResolvedValue({ uri: 'file:///photo.jpg' });
  await pressButton(/^Photo/);
  await pressButton('Take a photo');
}

test('an uploaded paper opens for review', async () => {
  const { platform } = await renderImports();
  platform.files.pickDocument.mockResolvedValue({ name: 'units.pdf', sizeBytes: 1000 });
  await pressButton(/^PDF paper/);
  expect(await screen.findByText('units.pdf · 2 questions')).toBeOnTheScreen();
});

test('a file needs a subject', async () => {
  await renderImports({});
  await pressButton(/^PDF paper/);
  expect(screen.getByText(/Choose a subject first/)).toBeOnTheScreen();
});

test('a file over 50 MB is refused before it is sent', async () => {
  const { platform, server } = await renderImports();
  platform.files.pickDocument.mockResolvedValue({ name: 'book.pdf', sizeBytes: 60_000_000 });
  await pressButton(/^PDF paper/);
  expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen();
  expect(server.listCalls('post /questions/imports')).toEqual([]);
});

test('the template goes to the share sheet', async () => {
  const { platform } = await renderImports();
  await pressButton('Share the spreadsheet template');
  expect(platform.files.shareTextFile.mock.calls[0][0].text).toContain('Question,Option A');
});

test('a photo is saved with its recognised text and options', async () => {
  const { platform, server } = await renderImports();
  platform.textRecognizer.recognizeText.mockResolvedValue('Unit of force?\nNewton\nJoule');
  await takePhoto(platform);
  await pressControl('radio', 'Mark option A correct');
  await pressButton('Save question');
  expect(server.listCalls('post /questions')[0].body).toMatchObject({
    source: 'image',
    text: 'Unit of force?',
    imageUrl: expect.stringContaining('picture.png'),
    options: [{ text: 'Newton' }, { text: 'Joule' }],
    keepsOptionOrder: true,
  });
});

test('the photo stays attached when recognition fails', async () => {
  const { platform } = await renderImports();
  platform.textRecognizer.recognizeText.mockRejectedValue(new Error('Text recognition failed'));
  await takePhoto(platform);
  expect(await screen.findByText('Remove picture')).toBeOnTheScreen();
});
