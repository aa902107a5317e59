export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const METRO_PORT = process.env.E2E_METRO_PORT ?? '8181';
export const API_URL = `http://localhost:${API_PORT}`;

/** The options of an assertion that waits for a periodic Celery task. */
export const TASK_TIMEOUT = { timeout: 30_000 };

export const PHONE_OPTIONS = {
  baseURL: `http://localhost:${METRO_PORT}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};
