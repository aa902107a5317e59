import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Schemas } from '../../src/api/types';
import { chooseFile, pressButton } from './controls';
import type { Institute } from './institute';

/** Enrols a student with an invoice for 10,000. */
export async function createInvoicedStudent({ manager, createStudent }: Institute, name?: string) {
  const student = await createStudent(name);
  const invoice: Schemas['InvoiceDetail'] = await manager.post('/invoices', {
    memberId: student.id,
    title: 'Tuition',
    amount: '10000',
    dueDate: '2099-01-31',
  });
  return { student, invoiceId: invoice.id };
}

export function chooseStudentList(page: Page, lines: string[], buttonName = 'Choose a file') {
  return chooseFile(page, () => pressButton(page, buttonName), {
    name: 'students.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

/** Presses a button that opens the share sheet, and returns the text of the shared file. */
export async function readSharedFile(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}
