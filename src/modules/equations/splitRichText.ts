export interface TextPiece {
  isEquation: boolean;
  /** For an equation, its TeX without the delimiters. */
  text: string;
}

/** Pieces with no space between them, such as an equation and the comma after it. */
export type RichWord = TextPiece[];

const TOKEN_PATTERN = /\\\(([\s\S]+?)\\\)|(\n)|([^\S\n]+)|\S(?:(?!\\\()\S)*/g;

export function hasEquation(text: string): boolean {
  return /\\\([\s\S]+?\\\)/.test(text);
}

/** Splits `text` into paragraphs of words. TeX is written between `\(` and `\)`. */
export function splitRichText(text: string): RichWord[][] {
  let word: RichWord = [];
  let paragraph = [word];
  const paragraphs = [paragraph];
  for (const [token, tex, lineBreak, space] of text.matchAll(TOKEN_PATTERN)) {
    if (lineBreak) {
      paragraph = [];
      paragraphs.push(paragraph);
    }
    if (lineBreak || space) {
      word = [];
      paragraph.push(word);
    } else {
      word.push({ isEquation: tex !== undefined, text: tex ?? token });
    }
  }
  return paragraphs.map(words => words.filter(pieces => pieces.length > 0));
}
