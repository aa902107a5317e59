import TextRecognition from '@react-native-ml-kit/text-recognition';
import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
  TextRecognitionScript: { DEVANAGARI: 'Devanagari' },
}));

test.each([
  ['an upright', (x, y) => ({ x, y })],
  ['a sideways', (x, y) => ({ x: 500 - y, y: x })],
])('labels and options in separate blocks of %s photo are joined', async (_name, createPoint) => {
  const createLine = (text, x, y) => ({
    text,
    cornerPoints: [
      createPoint(x, y),
      createPoint(x + 40, y),
      createPoint(x + 40, y + 20),
      createPoint(x, y + 20),
    ],
  });
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      { lines: [createLine('(a)', 0, 2), createLine('(b)', 0, 32)] },
      { lines: [createLine('Newton', 60, 0), createLine('Joule', 60, 30)] },
    ],
  });
  expect(await textRecognizer.recognizeText('file:///photo.jpg')).toBe('(a)\tNewton\n(b)\tJoule');
});

test('a photo without text gives an empty string', async () => {
  TextRecognition.recognize.mockResolvedValue({ blocks: [] });
  expect(await textRecognizer.recognizeText('file:///photo.jpg')).toBe('');
});
