import type { Page } from '@playwright/test';
import { receiveCode } from '../support/api';
import { confirmDialog, expectText, findField, pressButton, selectTab } from '../support/controls';
import { test } from '../support/fixtures';
import { createEmptyInstitute, generateEmail } from '../support/institute';
import { relaunchOffline } from '../support/network';

async function signInOnScreen(page: Page, contact: string) {
  await findField(page, 'Email or phone number').fill(contact);
  const code = await receiveCode(contact, () => pressButton(page, 'Send code'));
  await findField(page, '6-digit code').fill(code);
}

test('a student stays signed in on an offline launch', async ({ institute, openPhone }) => {
  const student = await institute.createStudent();
  const page = await openPhone();
  await signInOnScreen(page, student.session.member.email!);
  await expectText(page, 'No tests today');

  await relaunchOffline(page);

  await expectText(page, /^Good \w+, Asha$/);
});

test('an unknown contact is told that it is not enrolled', async ({ openPhone }) => {
  const page = await openPhone();
  await signInOnScreen(page, generateEmail());
  await expectText(page, 'Not enrolled at any institute.');
});

test('a contact enrolled twice chooses an institute and can switch', async ({
  institute,
  openPhone,
}) => {
  const { email } = (await institute.createStudent()).session.member;
  const otherManager = await createEmptyInstitute('Lakeside College');
  await otherManager.post('/members', { name: 'Asha Rao', email });
  const page = await openPhone();

  await signInOnScreen(page, email!);
  await pressButton(page, /Lakeside College/);
  await selectTab(page, 'More');
  await pressButton(page, 'Switch institute');
  await pressButton(page, /Hillview School/);

  await expectText(page, 'No tests today');
  await expectText(page, 'Hillview School');
});

test('signing out lasts across a relaunch', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.teacher);
  await selectTab(page, 'More');
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expectText(page, 'Send code');

  await page.reload();

  await expectText(page, 'Send code');
});
