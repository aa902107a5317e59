import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';
import { MediaPlayer } from './MediaPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

const SOURCE = { uri: '/content/1/file', headers: { Authorization: 'Bearer token' } };

function getVideoProps() {
  return Video.mock.lastCall[0];
}

test('the source has the headers and a start position in milliseconds', () => {
  render(<MediaPlayer source={SOURCE} startSeconds={1.5} />);
  expect(getVideoProps().source).toEqual({ ...SOURCE, startPosition: 1500 });
});

test('an advancing position does not replace the source', () => {
  render(<MediaPlayer source={SOURCE} startSeconds={0} />);
  const { source } = getVideoProps();
  screen.rerender(<MediaPlayer source={{ ...SOURCE }} startSeconds={5} />);
  expect(getVideoProps().source).toBe(source);
});

test('seekTo seeks in seconds', () => {
  const ref = createRef();
  const seek = jest.fn();
  render(<MediaPlayer ref={ref} source={SOURCE} startSeconds={0} />);
  getVideoProps().ref.current = { seek };
  ref.current.seekTo(12);
  expect(seek).toHaveBeenCalledWith(12);
});
