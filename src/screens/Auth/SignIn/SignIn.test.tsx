import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { ConnectionError } from '../../../services/errors';
import { pressButton, renderApp, typeText } from '../../../testing/renderApp';

async function requestCode(contact = 'asha@example.com') {
  await typeText('Email or phone number', contact);
  await pressButton('Send code');
}

test('the sixth digit signs in and stores the token in the keychain', async () => {
  const { platform } = await renderApp();
  await requestCode();
  await typeText('6-digit code', '123456');
  expect(JSON.parse(await platform.secureStorage.readSecret()).session.token).toBe('student');
});

test('a refused code says so', async () => {
  const { server } = await renderApp();
  server.setRoute('post', '/auth/verify', () =>
    Promise.reject(createApiError(401, 'invalid_code', 'code')),
  );
  await requestCode();
  await typeText('6-digit code', '123456');
  expect(screen.getByText('Wrong or expired code')).toBeOnTheScreen();
});

test('a slow request shows a busy button', async () => {
  const { server } = await renderApp();
  server.setRoute('post', '/auth/code', () => new Promise(() => {}));
  await requestCode();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
});

test.each(['timeout', 'unreachable'] as const)(
  'after the error %s, a retry sends the typed contact',
  async code => {
    const { server } = await renderApp();
    server.setRoute('post', '/auth/code', () => Promise.reject(new ConnectionError(code, 'test')));
    await requestCode();
    await pressButton('Try again');
    expect(server.listCalls('post /auth/code')[1]).toMatchObject({
      body: { contact: 'asha@example.com' },
    });
  },
);

test('a code can be resent after 30 seconds', async () => {
  const { server } = await renderApp();
  await requestCode();
  await screen.findByText('Resend code', {}, { timeout: 32_000, interval: 1000 });
  await pressButton('Resend code');
  expect(server.listCalls('post /auth/code')).toHaveLength(2);
});

test('a deactivated member is signed out with the reason', async () => {
  const server = createFakeApi();
  server.setRoute('get', '/auth/session', () =>
    Promise.reject(createApiError(401, 'member_inactive')),
  );
  await renderApp({ role: 'student', server });
  expect(screen.getByText('Your institute has deactivated your account.')).toBeOnTheScreen();
});
