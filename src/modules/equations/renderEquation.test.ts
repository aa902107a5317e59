import { renderEquation } from './renderEquation';
import { splitRichText } from './splitRichText';

test('a fraction extends below the baseline', () => {
  expect(renderEquation('\\frac{a}{b}').descent).toBeGreaterThan(0.5);
});

test.each(['\\frac{1', '\\unknown', '\\href{https://example.com}{x}'])('%s gives null', tex => {
  expect(renderEquation(tex)).toBeNull();
});

test('a repeated equation comes from the cache', () => {
  expect(renderEquation('x^2')).toBe(renderEquation('x^2'));
});

test('stretched brackets need no nested svg element', () => {
  const { svg } = renderEquation('\\begin{vmatrix}1\\\\2\\\\3\\\\4\\end{vmatrix}');
  expect(svg.match(/<svg/g)).toHaveLength(1);
  expect(svg).toContain('<clipPath');
});

test.each([
  ['x^2 - 1', 'x squared minus 1'],
  ['\\frac{\\sqrt{3}}{2}', 'fraction square root of 3, end root over 2, end fraction'],
  ['\\int_0^3 x', 'integral from 0 to 3 of x'],
  ['\\begin{matrix}1&2\\\\3&4\\end{matrix}', 'row 1: 1, 2; row 2: 3, 4;'],
])('%s is spoken as "%s"', (tex, expected) => {
  expect(renderEquation(tex).spokenText).toBe(expected);
});

test('punctuation stays in the word of its equation', () => {
  expect(splitRichText('\\(a + b\\),\nso')).toEqual([
    [
      [
        { isEquation: true, text: 'a + b' },
        { isEquation: false, text: ',' },
      ],
    ],
    [[{ isEquation: false, text: 'so' }]],
  ]);
});
