import { expect, type Page } from '@playwright/test';

const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|combobox|link|radio|searchbox|slider|switch|tab|textbox)\b(?! ")/;
// react-native-web gives every Pressable a tabindex.
const CONTROL_WITHOUT_ROLE_SELECTOR =
  'div[tabindex="0"]:not([role], [aria-hidden="true"], [aria-hidden="true"] *):visible';

/** Checks that every visible control has an accessibility role and a name. */
export async function expectAccessibleControls(page: Page, screenName: string) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  const unnamedControls = lines.filter(line => UNNAMED_CONTROL_PATTERN.test(line));
  expect.soft(unnamedControls, `Controls without a name: screen=${screenName}`).toEqual([]);

  const controlsWithoutRole = await page
    .locator(CONTROL_WITHOUT_ROLE_SELECTOR)
    .evaluateAll(elements => elements.map(element => element.outerHTML.slice(0, 300)));
  expect.soft(controlsWithoutRole, `Controls without a role: screen=${screenName}`).toEqual([]);
}
