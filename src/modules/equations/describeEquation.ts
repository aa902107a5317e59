import type { AbstractMmlTokenNode, MmlNode } from 'mathjax-full/js/core/MmlTree/MmlNode';

// Screen readers skip or mispronounce these symbols.
const SYMBOL_NAMES: Record<string, string> = {
  '+': 'plus',
  '−': 'minus',
  '±': 'plus or minus',
  '×': 'times',
  '⋅': 'dot',
  '/': 'divided by',
  '=': 'equals',
  '≠': 'is not equal to',
  '<': 'is less than',
  '>': 'is greater than',
  '≤': 'is at most',
  '≥': 'is at least',
  '(': 'open bracket',
  ')': 'close bracket',
  '|': 'vertical bar',
  '!': 'factorial',
  '′': 'prime',
  '→': 'arrow',
  '∞': 'infinity',
  '∫': 'integral',
  '∑': 'sum',
  '∏': 'product',
  '^': 'hat',
  lim: 'limit',
};
const POWER_NAMES: Record<string, string> = {
  2: 'squared',
  3: 'cubed',
  '∘': 'degrees',
  prime: 'prime',
};
const INVISIBLE_OPERATOR_PATTERN = /[\u2061-\u2064]/g;

function describeNode(node: MmlNode): string {
  if (node.isToken) {
    const text = (node as AbstractMmlTokenNode).getText();
    return SYMBOL_NAMES[text] ?? text.replace(INVISIBLE_OPERATOR_PATTERN, '');
  }
  const parts = (node.childNodes as MmlNode[]).map(describeNode);
  const [first, second = '', third] = parts;
  switch (node.kind) {
    case 'mfrac':
      return `fraction ${first} over ${second}, end fraction`;
    case 'msqrt':
      return `square root of ${first}, end root`;
    case 'mroot':
      return `root ${second} of ${first}, end root`;
    case 'msup':
      return `${first} ${POWER_NAMES[second] ?? `to the power ${second},`}`;
    case 'msub':
    case 'munder':
      return `${first} sub ${second},`;
    case 'msubsup':
    case 'munderover':
      return node.isEmbellished
        ? `${first} from ${second} to ${third} of`
        : `${first} sub ${second} to the power ${third},`;
    case 'mtable':
      return parts.map((row, index) => `row ${index + 1}: ${row};`).join(' ');
    case 'mtr':
      return parts.join(', ');
    default:
      return parts.join(' ');
  }
}

/** The text that a screen reader speaks for MathJax's MathML tree `root`. */
export function describeEquation(root: MmlNode): string {
  return describeNode(root).replace(/\s+/g, ' ').trim();
}
