import type { Account } from '../support/api';
import { createVideoFile, HTML_FILE, interruptDownloads, uploadVideo } from '../support/content';
import { expectText, pressButton } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { test } from '../support/fixtures';
import { captureScreen, captureScreenStates, waitUntilLoaded } from '../support/screenshots';

const LIBRARY_ROUTE = { screen: 'Tabs', params: { screen: 'StudentContent' } };

async function findContentParams(account: Account, search: string) {
  return { contentId: (await account.get(`/content?search=${search}`)).items[0].id };
}

captureScreenStates('student-content', { role: 'student', tab: 'StudentContent' });
captureScreenStates('content-list', { role: 'teacher', screen: 'ContentList' });
captureScreenStates('content-editor-video', {
  role: 'teacher',
  screen: 'ContentEditor',
  getParams: teacher => findContentParams(teacher, 'inertia'),
});
captureScreenStates('content-player', {
  role: 'student',
  screen: 'ContentPlayer',
  getParams: student => findContentParams(student, 'inertia'),
});

test('student-content-filters', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'), LIBRARY_ROUTE);
  await pressButton(page, 'Filter by batch');
  await captureScreen(page, 'student-content-batches');
  await pressButton(page, 'Close');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('relativity');
  await expectText(page, 'No matches');
  await captureScreen(page, 'student-content-no-matches');
});

test('content-player-kinds', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'), { screen: 'StudentContent' });
  const titlesByKind = { text: /^Integration/, audio: /^Hearing/, image: /^Path of a/ };
  for (const [kind, title] of Object.entries(titlesByKind)) {
    await pressButton(page, title);
    await expectText(page, 'Keep it offline');
    await waitUntilLoaded(page);
    await captureScreen(page, `content-player-${kind}`);
    await pressButton(page, 'Back');
  }

  let failStream = () => {};
  const failure = new Promise<void>(resolve => (failStream = resolve));
  await page.route('**/file', route => failure.then(() => route.abort()));
  await pressButton(page, /^Moment of inertia/);
  await expectText(page, 'Keep it offline');
  await captureScreen(page, 'content-player-buffering');
  await pressButton(page, 'Speed: 1×');
  await captureScreen(page, 'content-player-speed');
  failStream();
  await expectText(page, 'Couldn’t play this lecture');
  await captureScreen(page, 'content-player-failed');
});

test('downloads', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'), { screen: 'Downloads' });
  await expectText(page, 'Nothing yet');
  await captureScreen(page, 'downloads-empty');
  await pressButton(page, 'Browse lectures');
  for (const title of ['Torque and equilibrium', 'Chemical kinetics', 'Integration by parts']) {
    await pressButton(page, `Download: ${title}`);
  }
  await captureScreen(page, 'student-content-downloaded');
  await pressButton(page, 'Downloads');
  await captureScreen(page, 'downloads-content');
  await pressButton(page, 'Delete download: Chemical kinetics');
  await captureScreen(page, 'downloads-delete');
});

test('content-editor', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('teacher'), { screen: 'ContentList' });
  await pressButton(page, 'Edit: Integration by parts');
  await expectText(page, 'Room 1');
  await captureScreen(page, 'content-editor-text');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'content-editor-preview');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'New lecture');
  await captureScreen(page, 'content-editor-new');
  await pressButton(page, 'Upload');
  await captureScreen(page, 'content-editor-error');
});

test('content-transfers', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.teacher, { screen: 'ContentList' });
  await page.route('**/chunks/1', route => route.abort());
  await uploadVideo(page, HTML_FILE);
  await uploadVideo(page, createVideoFile(10));
  await expectText(page, /^Waiting for a connection/);
  await captureScreen(page, 'content-list-uploads');
  await page.unrouteAll();
  await expectText(page, 'Physics · Batch A · 1 min');

  const studentPage = await openPhone(await institute.createStudent(), LIBRARY_ROUTE);
  await interruptDownloads(studentPage);
  await pressButton(studentPage, 'Download: Torque');
  await expectText(studentPage, 'Paused · 4 of 10 MB');
  await captureScreen(studentPage, 'student-content-paused');
  await pressButton(studentPage, 'Downloads');
  await captureScreen(studentPage, 'downloads-paused');
});
