import demoAccounts from '../../dev/demo-accounts.json';
import { findField, pressButton, selectTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/institute';
import { waitUntilLoaded } from '../support/screenshots';

test('the wide preview shows a sign-in code beside the phone', async ({ openPhone }) => {
  const contact = generateEmail();
  const page = await openPhone(undefined, {
    prepare: newPage => newPage.setViewportSize({ width: 1280, height: 900 }),
  });
  const phone = page.frameLocator('iframe');

  await phone.getByLabel('Email or phone number').fill(contact);
  await phone.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('article').filter({ hasText: contact })).toContainText(/\.com\d{6}/);
});

for (const { role, email } of demoAccounts) {
  test(`the fake API serves every tab of the ${role} role`, async ({ openPhone }) => {
    const page = await openPhone(undefined, {
      usesFakeApi: true,
      // The other flows reduce motion, so only this one would catch a warning from an animation.
      prepare: newPage => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
    });
    await findField(page, 'Email or phone number').fill(email);
    await pressButton(page, 'Send code');
    await findField(page, '6-digit code').fill('123456');
    await selectTab(page, 'Home');

    const tabBar = page.getByRole('tablist').filter({ has: page.getByLabel('More') });
    for (const tab of await tabBar.getByRole('tab').all()) {
      await tab.click();
      await waitUntilLoaded(page);
      await expect(page.getByText(/^(Couldn’t|Checking…)/)).toHaveCount(0);
    }
  });
}
