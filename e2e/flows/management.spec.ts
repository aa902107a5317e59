import {
  confirmDialog,
  expectText,
  findField,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createEmptyInstitute } from '../support/institute';
import { chooseStudentList, createInvoicedStudent, readSharedFile } from '../support/management';

test('acceptance 9: an import names the duplicate row and enrols the others', async ({
  institute,
  openPhone,
}) => {
  const page = await openPhone(institute.manager);
  await selectTab(page, 'People');
  await pressButton(page, 'Import students');
  await chooseStudentList(page, [
    'Student Name,Guardian Mobile',
    'Asha Rao,9100000001',
    'Dev Patel,+91 91000 00001',
    'आशा,9100000002',
  ]);
  await pressButton(page, 'Change');
  await pressButton(page, 'Phone: Not used');
  await pressChoice(page, 'Guardian Mobile');
  await pressButton(page, 'Done');
  await pressButton(page, 'Enrol 2 students');

  await expectText(page, '2 students enrolled');
  await expectText(page, 'Row 3');
  await expectText(page, 'Same phone number as row 2.');
  await pressButton(page, 'Done');
  await expectText(page, '2 students');
  await expectText(page, 'आशा');
});

test('acceptance 12: an invoice shows paid once the server confirms', async ({
  institute,
  openPhone,
}) => {
  const { student, invoiceId } = await createInvoicedStudent(institute);
  await institute.manager.post(`/invoices/${invoiceId}/payments`, {
    amount: '4000',
    method: 'cash',
  });
  const page = await openPhone(student);
  await pressButton(page, /₹6,000/);
  await pressButton(page, 'Pay: Tuition');
  await selectTab(page, 'Card');
  const [checkoutPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Continue to card payment'),
  ]);
  await expectText(page, 'Pending');

  await expectText(checkoutPage, 'INR 6000.00');
  await pressButton(checkoutPage, 'Approve payment');

  await expectText(page, 'Paid');
  expect(await readSharedFile(page, 'Share: Receipt 2')).toContain('₹6,000.00');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expectText(page, 'None due');
});

test('a transfer stays pending until management confirms it', async ({ institute, openPhone }) => {
  const { student } = await createInvoicedStudent(institute);
  const studentPage = await openPhone(student, { screen: 'Fees' });
  await pressButton(studentPage, 'Pay: Tuition');
  await findField(studentPage, 'Then enter its reference').fill('UTR42');
  await pressButton(studentPage, 'I’ve paid');
  await expectText(studentPage, 'Pending');

  const managerPage = await openPhone(institute.manager);
  await pressButton(managerPage, /1 payment to confirm/);
  await pressButton(managerPage, /Asha Rao/);
  await expectText(managerPage, /reference UTR42/);
  await pressButton(managerPage, 'Confirm payment');
  await confirmDialog(managerPage, 'Confirm');

  await expectText(studentPage, 'Paid');
});

test('a manager goes from an empty institute to 1,500 invoiced students', async ({ openPhone }) => {
  const page = await openPhone(await createEmptyInstitute());
  await pressButton(page, /^Create a batch/);
  await pressButton(page, 'Add a batch');
  await findField(page, 'Batch name').fill('JEE A');
  await pressButton(page, 'New classroom');
  await findField(page, 'Classroom name').fill('Room 1');
  await pressButton(page, 'Add classroom');
  await pressButton(page, 'Add batch');
  await pressButton(page, 'Back');

  await pressButton(page, /^Import your students/);
  const rows = Array.from({ length: 1500 }, (_, index) => `Student ${index};s${index}@example.com`);
  await chooseStudentList(page, ['Name;Email', ...rows]);
  await pressButton(page, 'Default batch: No batch');
  await pressChoice(page, 'JEE A');
  await pressButton(page, 'Enrol 1,500 students');

  await pressButton(page, 'Create invoices');
  await findField(page, 'What it’s for').fill('Tuition');
  await findField(page, 'Amount').fill('1000');
  await pressButton(page, 'Due date: Choose');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Add an instalment');
  await pressButton(page, 'Send invoices');

  await expectText(page, '0% of ₹30,00,000');
});

test('a report’s columns are remembered on another phone and exported', async ({
  institute,
  openPhone,
}) => {
  await createInvoicedStudent(institute, '=1+1');
  const page = await openPhone(institute.manager, { screen: 'Reports' });
  await pressButton(page, 'Choose columns');
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PUT'),
    pressChoice(page, 'Average score'),
  ]);

  const otherPage = await openPhone(institute.manager, { screen: 'Reports' });

  expect(await readSharedFile(otherPage, 'Export as CSV')).toBe(
    '\uFEFF"Student","Batch","Fee balance"\r\n"\'=1+1","Batch A",10000.00\r\n',
  );
});
