import { receiveCode } from '../support/api';
import { expectText, findField, pressButton, selectTab } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { test } from '../support/fixtures';
import { createEmptyInstitute, generateEmail } from '../support/institute';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ openPhone }) => {
  const contact = generateEmail();
  const page = await openPhone();
  await findField(page, 'Email or phone number').fill(contact);
  await captureScreen(page, 'sign-in-content');

  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await expectText(page, 'Try again');
  await captureScreen(page, 'sign-in-offline');

  await page.context().setOffline(false);
  const code = await receiveCode(contact, () => pressButton(page, 'Try again'));
  await findField(page, '6-digit code').fill(code === '123456' ? '654321' : '123456');
  await expectText(page, 'Wrong or expired code');
  await captureScreen(page, 'sign-in-wrong-code');

  await findField(page, '6-digit code').fill(code);
  await expectText(page, 'Not enrolled at any institute.');
  await captureScreen(page, 'sign-in-not-enrolled');
});

test('institute-chooser', async ({ institute, openPhone }) => {
  const email = institute.teacher.session.member.email!;
  const otherManager = await createEmptyInstitute('Lakeside College');
  await otherManager.post('/members', { name: 'Vikram Nair', email });
  const page = await openPhone();
  await findField(page, 'Email or phone number').fill(email);
  await findField(page, '6-digit code').fill(
    await receiveCode(email, () => pressButton(page, 'Send code')),
  );
  await expectText(page, 'Choose your institute');
  await captureScreen(page, 'sign-in-chooser');

  await pressButton(page, /Lakeside College/);
  await selectTab(page, 'More');
  await pressButton(page, 'Switch institute');
  await captureScreen(page, 'more-switch-institute');
});

for (const role of ['student', 'teacher', 'management'] as const) {
  test(`more-${role}`, async ({ openPhone }) => {
    const page = await openPhone(await signInDemoAccount(role));
    await selectTab(page, 'More');
    await captureScreen(page, `more-${role}`);
  });
}

test('contact-institute', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'), { screen: 'ContactInstitute' });
  await expectText(page, 'Admissions');
  await captureScreen(page, 'more-contact-institute');
});
