import type { Page } from '@playwright/test';
import { API_PORT, API_URL } from './environment';

/**
 * Relaunches the app with the API unreachable. Unlike `context.setOffline`, this lets the preview
 * itself load, as an installed app would. Returns the function that restores the connection.
 */
export async function relaunchOffline(page: Page): Promise<() => Promise<void>> {
  let isOffline = true;
  await page.route(`${API_URL}/**`, route => (isOffline ? route.abort() : route.continue()));
  await page.routeWebSocket(new RegExp(`:${API_PORT}/`), socket =>
    isOffline ? socket.close() : socket.connectToServer(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  return async () => {
    isOffline = false;
    await page.context().setOffline(false);
  };
}
