import { expect, type Page } from '@playwright/test';
import { expectText, pressButton, setAppState } from './controls';

export async function openIdentityCheck(page: Page) {
  await pressButton(page, 'Start test');
  await pressButton(page, 'Agree and continue');
}

export async function takeSelfie(page: Page) {
  await expectText(page, 'One face found');
  await pressButton(page, 'Take selfie and start');
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function leaveAndReturn(page: Page) {
  await setAppState(page, 'background');
  await setAppState(page, 'active');
}
