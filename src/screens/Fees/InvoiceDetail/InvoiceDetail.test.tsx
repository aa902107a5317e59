import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createInvoice } from '../../../../dev/fakeApi/fixtures/invoices';
import type { Schemas } from '../../../api/types';
import { ConnectionError } from '../../../services/errors';
import { advanceTime, pressButton, renderApp, typeText } from '../../../testing/renderApp';

const DUE_INVOICE = { invoiceId: 'invoice-1', startsPayment: true };
const PENDING_INVOICE = { invoiceId: 'invoice-2' };

function renderInvoice(role: Schemas['Role'], params: object) {
  return renderApp({ role, screen: 'InvoiceDetail', params });
}

test('the UPI link carries the payee and the balance', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderInvoice('student', DUE_INVOICE);
  await pressButton('Open a UPI app');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'upi://pay?pa=northfield@example&pn=Northfield%20Academy&am=12500.00&cu=INR&tn=Asha%20Rao%20Tuition',
  );
});

test('a phone without a UPI app is told what to do instead', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
  await renderInvoice('student', DUE_INVOICE);
  await pressButton('Open a UPI app');
  expect(screen.getByText(/No UPI app opened/)).toBeOnTheScreen();
});

test('cards are not offered without a gateway', async () => {
  await renderInvoice('student', DUE_INVOICE);
  await screen.findByText('First, send the money');
  expect(screen.queryByRole('tab', { name: 'Card' })).toBeNull();
});

test('a reported transfer leaves the invoice pending', async () => {
  await renderInvoice('student', DUE_INVOICE);
  await typeText('Then enter its reference', 'UTR1');
  await pressButton('I’ve paid');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('polling shows the server’s confirmation', async () => {
  const { server } = await renderInvoice('student', PENDING_INVOICE);
  server.setRoute('get', '/invoices/{id}', () => createInvoice({ status: 'paid' }));
  await advanceTime(3000);
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('a confirmed transfer has a receipt to share', async () => {
  const { platform } = await renderInvoice('management', PENDING_INVOICE);
  await pressButton('Confirm payment');
  await pressButton('Confirm');
  await pressButton('Share: Receipt 1');
  expect(platform.files.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Receipt 1.html' }),
  );
});

test('a retried cash payment repeats its idempotency key', async () => {
  const { server } = await renderInvoice('management', DUE_INVOICE);
  const keys: unknown[] = [];
  server.setRoute('post', '/invoices/{id}/payments', ({ body }) => {
    keys.push(body.idempotencyKey);
    throw new ConnectionError('timeout', 'record');
  });
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
    await pressButton('Record payment');
    await pressButton('Record');
  }
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
