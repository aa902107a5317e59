import TextRecognition, {
  TextRecognitionScript,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../textRecognizer';

const ORIGIN = { x: 0, y: 0 };

function getCorners(line: TextLine | undefined) {
  return line?.cornerPoints ?? ([ORIGIN, ORIGIN, ORIGIN, ORIGIN] as const);
}

/** Measures along the direction of the longest line, because a photo can be tilted or sideways. */
function locateLines(lines: TextLine[]) {
  const [longest] = [...lines].sort((first, second) => second.text.length - first.text.length);
  const [start, end] = getCorners(longest);
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return lines.map(line => {
    const [{ x, y }, , , bottomLeft] = getCorners(line);
    return {
      text: line.text,
      left: x * Math.cos(angle) + y * Math.sin(angle),
      top: y * Math.cos(angle) - x * Math.sin(angle),
      height: Math.hypot(bottomLeft.x - x, bottomLeft.y - y),
    };
  });
}

/** ML Kit returns columns as separate blocks, which would part option labels from their text. */
function joinRows(lines: TextLine[]): string {
  const rows: ReturnType<typeof locateLines>[] = [];
  for (const line of locateLines(lines).sort((first, second) => first.top - second.top)) {
    const row = rows.at(-1);
    if (row?.[0] && line.top - row[0].top < line.height / 2) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows
    .map(row => row.sort((first, second) => first.left - second.left))
    .map(row => row.map(line => line.text).join('\t'))
    .join('\n');
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // The Devanagari model reads Latin text too.
    const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.DEVANAGARI);
    return joinRows(blocks.flatMap(block => block.lines));
  },
};
