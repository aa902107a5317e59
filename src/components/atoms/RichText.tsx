import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderEquation } from '../../modules/equations/renderEquation';
import {
  hasEquation,
  splitRichText,
  type RichWord,
  type TextPiece,
} from '../../modules/equations/splitRichText';
import { colors, MAX_FONT_SCALE, spacing, typography } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

export interface RichTextProps extends Pick<AppTextProps, 'variant' | 'color' | 'numberOfLines'> {
  text: string;
}

// TeX's letters are smaller than the app font's at the same size.
const EQUATION_SCALE = 1.12;
// How far the centre of a line of text lies above its baseline, in font sizes.
const LINE_CENTER_HEIGHT = 0.33;
const CHARACTERS_PER_LINE = 40;

function Piece({
  piece,
  variant = 'body',
  color = 'text',
}: Omit<RichTextProps, 'text'> & { piece: TextPiece }) {
  const { fontScale } = useWindowDimensions();
  const equation = piece.isEquation && renderEquation(piece.text);
  if (!equation) {
    return (
      <AppText variant={variant} color={color} style={styles.text}>
        {piece.isEquation ? `\\(${piece.text}\\)` : piece.text}
      </AppText>
    );
  }

  const fontSize = typography[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const { width, ascent, descent } = equation;
  const unit = fontSize * EQUATION_SCALE;
  // Words are centred in their row, so a margin on one side puts the equation on their baseline.
  const baselineOffset = (ascent - descent) * unit - 2 * LINE_CENTER_HEIGHT * fontSize;
  const layout = {
    width: width * unit,
    height: (ascent + descent) * unit,
    marginTop: Math.max(-baselineOffset, 0) + 1,
    marginBottom: Math.max(baselineOffset, 0) + 1,
  };
  return (
    <View style={[styles.text, layout]}>
      <SvgXml xml={equation.svg} width="100%" height="100%" color={colors[color]} />
    </View>
  );
}

function truncateWords(words: RichWord[], lineCount: number): RichWord[] {
  let length = 0;
  const visibleWords = words.filter(word => {
    const isWithinLimit = length < lineCount * CHARACTERS_PER_LINE;
    length += word.reduce((sum, piece) => sum + Math.min(piece.text.length, 15), 1);
    return isWithinLimit;
  });
  return visibleWords.length < words.length
    ? [...visibleWords, [{ isEquation: false, text: '…' }]]
    : words;
}

function describeWord(word: RichWord): string {
  return word
    .map(({ isEquation, text }) => (isEquation && renderEquation(text)?.spokenText) || text)
    .join(' ');
}

/** Text that a teacher wrote, with TeX between `\(` and `\)`. */
export function RichText({ text, numberOfLines, ...props }: RichTextProps) {
  if (!hasEquation(text)) {
    return text ? (
      <AppText numberOfLines={numberOfLines} {...props}>
        {text}
      </AppText>
    ) : null;
  }
  const allParagraphs = splitRichText(text);
  const paragraphs = numberOfLines
    ? [truncateWords(allParagraphs.flat(), numberOfLines)]
    : allParagraphs;
  // A view inside a Text cannot make its line taller, so the words are laid out as wrapping rows.
  return (
    <View accessible aria-label={paragraphs.flat().map(describeWord).join(' ')}>
      {paragraphs.map((words, paragraphIndex) => (
        <View key={paragraphIndex} aria-hidden style={styles.paragraph}>
          {words.map((word, wordIndex) => (
            <View key={wordIndex} style={styles.word}>
              {word.map((piece, pieceIndex) => (
                <Piece key={pieceIndex} piece={piece} {...props} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    minHeight: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  word: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { maxWidth: '100%' },
});
