import {
  createVideoFile,
  HTML_FILE,
  interruptDownloads,
  readPlaybackPosition,
  uploadVideo,
} from '../support/content';
import { chooseFile, expectText, pressButton } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { relaunchOffline } from '../support/network';

const READY_DETAILS = 'Physics · Batch A · 1 min';

test('acceptance 10: a downloaded video plays offline from a cold start', async ({
  institute,
  openPhone,
}) => {
  const teacherPage = await openPhone(institute.teacher, { screen: 'ContentList' });
  await uploadVideo(teacherPage, createVideoFile(10));
  await expectText(teacherPage, READY_DETAILS);

  const page = await openPhone(await institute.createStudent(), { screen: 'StudentContent' });
  await interruptDownloads(page);
  await pressButton(page, 'Download: Torque');
  await expectText(page, 'Paused · 4 of 10 MB');
  await page.unrouteAll();
  await expectText(page, 'Physics · 1 min · Downloaded');

  await relaunchOffline(page);
  await pressButton(page, 'Downloads');
  await pressButton(page, /^Torque/);
  await expect.poll(() => readPlaybackPosition(page)).toBeGreaterThan(2);

  await page.getByRole('slider').click();
  expect(await readPlaybackPosition(page)).toBeCloseTo(30, -1);
});

test('audio, pictures and notes open offline from a cold start', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'), { screen: 'StudentContent' });
  for (const title of ['Integration by parts', 'Hearing beats', 'Path of a projectile']) {
    await pressButton(page, `Download: ${title}`);
    await page.getByRole('button', { name: `Delete download: ${title}` }).waitFor();
  }
  await pressButton(page, 'Downloads');
  await expectText(page, /^3 downloads/);
  await relaunchOffline(page);
  await pressButton(page, 'Downloads');

  await pressButton(page, /^Hearing beats/);
  await expect.poll(() => readPlaybackPosition(page)).toBeGreaterThan(1);
  await pressButton(page, 'Back');
  await pressButton(page, /^Path of a projectile/);
  await expect(page.getByAltText('Path of a projectile')).toHaveJSProperty('naturalWidth', 900);
  await pressButton(page, 'Back');
  await pressButton(page, /^Integration by parts/);
  await expectText(page, 'The formula');
});

test('an upload resumes after a restart and arrives intact', async ({ institute, openPhone }) => {
  const { teacher } = institute;
  const file = createVideoFile(10);
  const page = await openPhone(teacher, { screen: 'ContentList' });
  await page.route('**/chunks/1', route => route.abort());
  await uploadVideo(page, file);
  await expectText(page, 'Waiting for a connection · 4 of 10 MB');

  const restoreConnection = await relaunchOffline(page);
  await restoreConnection();
  await expectText(page, READY_DETAILS);

  const [content] = (await teacher.get('/content')).items;
  const headers = { Authorization: `Bearer ${teacher.session.token}` };
  const response = await fetch(API_URL + content.url, { headers });
  expect(Buffer.from(await response.arrayBuffer()).equals(file.buffer)).toBe(true);
});

test('an HTML file named .mp4 fails, and another file replaces it', async ({
  institute,
  openPhone,
}) => {
  const page = await openPhone(institute.teacher, { screen: 'ContentList' });
  await uploadVideo(page, HTML_FILE);
  await expectText(page, /This file is damaged or isn’t what its name says/);
  await chooseFile(page, () => pressButton(page, 'Choose file'), createVideoFile(1));
  await expectText(page, READY_DETAILS);
});
