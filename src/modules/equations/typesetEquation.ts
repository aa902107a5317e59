import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import { STATE } from 'mathjax-full/js/core/MathItem';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';
import { describeEquation } from './describeEquation';

/** Sizes are multiples of the font size. */
export interface Equation {
  svg: string;
  width: number;
  ascent: number;
  descent: number;
  spokenText: string;
}

const UNITS_PER_EM = 1000;
const NESTED_SVG_PATTERN = /<svg ([^>]*)>(.*?)<\/svg>/g;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    formatError: (_input: unknown, error: unknown) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** MathJax crops stretched brackets with a nested <svg>, which react-native-svg does not position. */
function replaceNestedSvg(_match: string, attributes: string, content: string, offset: number) {
  const readNumbers = (name: string) =>
    (attributes.match(`\\b${name}="([^"]*)"`)?.[1] ?? '0').split(' ').map(Number);
  const [x = 0] = readNumbers('x');
  const [y = 0] = readNumbers('y');
  const [left = 0, top = 0, width, height] = readNumbers('viewBox');
  const id = ['clip', offset, left, top, width, height].join('_');
  return (
    `<g transform="translate(${x - left},${y - top})"><clipPath id="${id}">` +
    `<rect x="${left}" y="${top}" width="${width}" height="${height}"/></clipPath>` +
    `<g clip-path="url(#${id})">${content}</g></g>`
  );
}

function simplifyMarkup(markup: string): string {
  return (
    markup
      .replace(NESTED_SVG_PATTERN, replaceNestedSvg)
      // MathJax styles the rules of a table in a style sheet.
      .replace(/data-(line|frame)="[^"]*"/g, 'stroke-width="70" fill="none"')
      .replace(/ (data-[\w-]+|class|style)="[^"]*"/g, '')
  );
}

/** Throws when `tex` is not valid TeX. */
export function typesetEquation(tex: string): Equation {
  // Display style keeps fractions and limits legible on a phone.
  const root = adaptor.firstChild(mathDocument.convert(tex, { display: true })) as LiteElement;
  const viewBox: string = adaptor.getAttribute(root, 'viewBox');
  const [, top = 0, width = 0, height = 0] = viewBox
    .split(' ')
    .map(size => Number(size) / UNITS_PER_EM);
  return {
    svg: `<svg viewBox="${viewBox}">${simplifyMarkup(adaptor.innerHTML(root))}</svg>`,
    width,
    ascent: -top,
    descent: height + top,
    spokenText: describeEquation(mathDocument.convert(tex, { end: STATE.CONVERT })),
  };
}
