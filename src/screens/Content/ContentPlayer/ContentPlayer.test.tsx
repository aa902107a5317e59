import { act, screen } from '@testing-library/react-native';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../testing/renderApp';

async function renderPlayer(contentId = 'content-video') {
  const route = { screen: 'ContentPlayer', params: { contentId } } as const;
  const { server, platform } = await renderApp({ role: 'student', ...route });
  return {
    server,
    platform,
    getPlayerProps: () => platform.MediaPlayer.mock.lastCall[0],
    async relaunchApp({ isOnline }) {
      act(() => server.isReachable.setState(isOnline));
      screen.unmount();
      await advanceTime(1);
      await renderApp({ server, platform, ...route });
    },
  };
}

test('a stream carries the token in a header', async () => {
  const { getPlayerProps } = await renderPlayer();
  expect(getPlayerProps().source).toEqual({
    uri: expect.stringMatching(/lecture\.mp4$/),
    headers: { Authorization: 'Bearer student' },
  });
});

test.each([
  ['Forward 10 seconds', 14],
  ['Back 10 seconds', 0],
])('%s from 4 s seeks to %i s', async (label, expectedSeconds) => {
  const { platform, getPlayerProps } = await renderPlayer();
  act(() => getPlayerProps().onProgress(4));
  await pressButton(label);
  expect(platform.MediaPlayer.handle.seekTo).toHaveBeenCalledWith(expectedSeconds);
});

test('the chosen speed reaches the player', async () => {
  const { getPlayerProps } = await renderPlayer();
  await pressButton('Speed: 1×');
  await pressControl('radio', '1.5×');
  expect(getPlayerProps().rate).toBe(1.5);
});

test('a retry after a playback error keeps the position', async () => {
  const { platform, getPlayerProps } = await renderPlayer();
  act(() => getPlayerProps().onProgress(22));
  act(() => getPlayerProps().onError());
  platform.MediaPlayer.mockClear();
  await pressButton('Try again');
  expect(getPlayerProps().startSeconds).toBe(22);
});

test('a download resumes from its last position after an offline cold start', async () => {
  const { getPlayerProps, relaunchApp } = await renderPlayer();
  await pressButton('Download');
  act(() => getPlayerProps().onProgress(22));
  await relaunchApp({ isOnline: false });
  expect(screen.getByText('0:22')).toBeOnTheScreen();
  expect(getPlayerProps().source.uri).toMatch(/^file:.*\.mp4$/);
});

test('a position reached offline is sent later', async () => {
  const { server, getPlayerProps, relaunchApp } = await renderPlayer();
  act(() => getPlayerProps().onProgress(22));
  await relaunchApp({ isOnline: false });
  await relaunchApp({ isOnline: true });
  expect(server.listCalls('put /content/{id}/view').at(-1)).toMatchObject({
    body: { positionSeconds: 22 },
  });
});

test.each([
  [29, 'First law'],
  [31, 'Go online to continue'],
])('after %i days offline a download shows "%s"', async (dayCount, expectedText) => {
  const { platform, relaunchApp } = await renderPlayer('content-text');
  await pressButton('Download');
  platform.bootClock.getElapsedMs = () => performance.now() + dayCount * 24 * 60 * 60 * 1000;
  await relaunchApp({ isOnline: false });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opening deleted content deletes its download', async () => {
  const { server, platform, relaunchApp } = await renderPlayer();
  await pressButton('Download');
  server.setRoute('get', '/content/{id}', () => Promise.reject(createApiError(404, 'not_found')));
  await relaunchApp({ isOnline: true });
  expect(platform.mediaFiles.filesByPath.size).toBe(0);
});
