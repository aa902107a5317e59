import { render, screen } from '@testing-library/react-native';
import { RichText } from './RichText';

test('a screen reader gets the equation in words', () => {
  render(<RichText text={'Find \\(x^2\\) now'} />);
  expect(screen.getByLabelText('Find x squared now')).toBeOnTheScreen();
});

test('invalid TeX is shown as its source', () => {
  render(<RichText text={'Find \\(\\frac{1\\)'} />);
  expect(screen.getByText('\\(\\frac{1\\)', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an unclosed delimiter stays plain text', () => {
  render(<RichText text={'Type \\( to start'} />);
  expect(screen.getByText('Type \\( to start')).toBeOnTheScreen();
});

test('long text with an equation is shortened to about numberOfLines', () => {
  render(<RichText text={`\\(x\\) ${'word '.repeat(100)}`} numberOfLines={1} />);
  expect(screen.getByLabelText(/^x( word){8} …$/)).toBeOnTheScreen();
});
