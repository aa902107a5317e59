import { confirmDialog, expectText, findField, pressButton, selectTab } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { test } from '../support/fixtures';
import { createInvoicedStudent, readSharedFile } from '../support/management';
import { captureScreen, captureScreenStates } from '../support/screenshots';

captureScreenStates('fees-student', { role: 'student', screen: 'Fees' });
captureScreenStates('fees-management', { role: 'management', tab: 'Fees' });
captureScreenStates('invoice-to-confirm', {
  role: 'management',
  screen: 'InvoiceDetail',
  getParams: async manager => ({
    invoiceId: (await manager.get('/invoices?view=to_confirm')).items[0].id,
  }),
});

test('fees-pay', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'));
  await expectText(page, '₹12,500');
  await pressButton(page, /₹12,500/);
  await pressButton(page, /^Pay: /);
  await expectText(page, 'Open a UPI app');
  await captureScreen(page, 'fees-pay-transfer');
  await selectTab(page, 'Card');
  await captureScreen(page, 'fees-pay-card');
});

test('invoice-new', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('management'), { screen: 'NewInvoice' });
  await findField(page, 'Amount').fill('12500');
  await pressButton(page, 'Add an instalment');
  await captureScreen(page, 'invoice-new');
  await pressButton(page, 'Send invoices');
  await captureScreen(page, 'invoice-new-error');
  await selectTab(page, 'One student');
  await pressButton(page, 'Student: Choose');
  await expectText(page, 'Asha Rao');
  await captureScreen(page, 'invoice-new-student');
});

test('invoice-actions', async ({ institute, openPhone }) => {
  const { student, invoiceId } = await createInvoicedStudent(
    institute,
    'Venkatanarasimha Rajuvaripeta Subramaniam',
  );
  await student.post(`/invoices/${invoiceId}/pay`, { method: 'transfer', reference: '4012' });
  const page = await openPhone(institute.manager, {
    screen: 'InvoiceDetail',
    params: { invoiceId },
  });
  await pressButton(page, 'Correct invoice');
  await captureScreen(page, 'invoice-correct');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reject');
  await findField(page, 'Reason (optional)').fill('It isn’t on our statement.');
  await captureScreen(page, 'invoice-reject');
  await pressButton(page, 'Reject payment');
  await expectText(page, 'Failed');
  await captureScreen(page, 'invoice-failed');
  await pressButton(page, 'Record a payment');
  await findField(page, 'Amount received').fill('4000');
  await captureScreen(page, 'invoice-record');
  await pressButton(page, 'Record payment');
  await confirmDialog(page, 'Record');
  const receipt = await readSharedFile(page, 'Share: Receipt 1');
  await captureScreen(page, 'invoice-part-paid');

  const receiptPage = await page.context().newPage();
  await receiptPage.setContent(receipt);
  await captureScreen(receiptPage, 'invoice-receipt');
});
