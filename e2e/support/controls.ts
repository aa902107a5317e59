/** Screens lower in the stack stay in the page while hidden, so these match only what is visible. */
import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

export function pressButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function selectTab(page: Page, name: Name) {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

export function findField(page: Page, name: Name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Presses the radio button or checkbox whose label contains `name`. */
export function pressChoice(page: Page, name: Name) {
  return page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name })).click();
}

export function confirmDialog(page: Page, name: Name) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export function findText(page: Page, text: Name) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function expectText(page: Page, text: Name, options?: { timeout: number }) {
  return expect(findText(page, text)).toBeVisible(options);
}

/** Answers the file picker that `openPicker` opens. */
export async function chooseFile(
  page: Page,
  openPicker: () => Promise<unknown>,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}

export function setAppState(page: Page, state: 'active' | 'inactive' | 'background') {
  return page.evaluate(
    detail => dispatchEvent(new CustomEvent('chalkline:app-state', { detail })),
    state,
  );
}
