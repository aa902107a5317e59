import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import { addRecord, createPage, findRecord, type FakeServer } from '../FakeServer';
import { createIntent, createInvoice } from '../fixtures/invoices';
import { INSTITUTE } from '../fixtures/people';

type Invoice = Schemas['InvoiceDetail'];

function sumAmounts(invoices: Invoice[], field: 'amount' | 'paidAmount' | 'balance'): string {
  return invoices.reduce((total, invoice) => total + Number(invoice[field]), 0).toFixed(2);
}

/** Turns `invoice` into the fixture of a paid one, whatever amount was sent. */
function markPaid(invoice: Invoice, method: Schemas['PaymentMethod']): Invoice {
  const payment = { ...createIntent({ method, amount: invoice.amount }), receiptNumber: 1 };
  return Object.assign(invoice, {
    status: 'paid',
    paidAmount: invoice.amount,
    balance: '0.00',
    intent: null,
    payments: [payment],
  });
}

export function registerInvoiceRoutes(server: FakeServer): void {
  const invoices = [
    createInvoice(),
    createInvoice({ id: 'invoice-2', title: 'Hostel', status: 'pending', intent: createIntent() }),
  ];
  const listPending = () => invoices.filter(invoice => invoice.status === 'pending');
  const listUnpaid = () => invoices.filter(invoice => Number(invoice.balance) > 0);
  const updateInvoice = (id: string, changes: Partial<Invoice>) =>
    Object.assign(findRecord(invoices, id), changes);

  server.setRoute('get', '/invoices', ({ query: { view, status } }) => {
    const invoicesByView = { to_confirm: listPending(), unpaid: listUnpaid(), overdue: [] };
    const matches: Invoice[] = view ? invoicesByView[view] : invoices;
    return createPage(matches.filter(invoice => !status || invoice.status === status));
  });
  server.setRoute('get', '/invoices/summary', () => ({
    invoicedAmount: sumAmounts(invoices, 'amount'),
    collectedAmount: sumAmounts(invoices, 'paidAmount'),
    balance: sumAmounts(invoices, 'balance'),
    overdueCount: 0,
    overdueAmount: '0.00',
    nextDueDate: listUnpaid()[0]?.dueDate ?? null,
    toConfirmCount: listPending().length,
    toConfirmAmount: sumAmounts(listPending(), 'balance'),
  }));
  server.setRoute('get', '/invoices/payment-options', () => ({
    upiId: INSTITUTE.upiId,
    bankDetails: INSTITUTE.bankDetails,
    acceptsCard: false,
  }));
  server.setRoute('post', '/invoices/bulk', ({ body: { title, instalments } }) => {
    for (const { amount, dueDate } of instalments) {
      addRecord(
        invoices,
        createInvoice({
          id: generateId(),
          title,
          dueDate,
          amount: String(amount),
          balance: String(amount),
        }),
      );
    }
    return { createdCount: instalments.length, existingCount: 0 };
  });
  server.setRoute('get', '/invoices/{id}', ({ path }) => findRecord(invoices, path.id));
  server.setRoute('patch', '/invoices/{id}', ({ path, body }) =>
    updateInvoice(path.id, { ...body, amount: String(body.amount), balance: String(body.amount) }),
  );
  for (const route of ['/invoices/{id}/cancel', '/invoices/{id}/cancel-group'] as const) {
    server.setRoute('post', route, ({ path }) =>
      updateInvoice(path.id, { status: 'cancelled', balance: '0.00' }),
    );
  }
  server.setRoute('post', '/invoices/{id}/pay', ({ path, body: { method, reference } }) => ({
    invoice: updateInvoice(path.id, {
      status: 'pending',
      intent: createIntent({ method, reference: reference ?? '' }),
    }),
    checkoutUrl: null,
  }));
  server.setRoute('post', '/invoices/{id}/payments', ({ path, body }) =>
    markPaid(findRecord(invoices, path.id), body.method),
  );
  server.setRoute('post', '/invoices/{id}/transfers/{record_id}/confirm', ({ path }) =>
    markPaid(findRecord(invoices, path.id), 'transfer'),
  );
  server.setRoute('post', '/invoices/{id}/transfers/{record_id}/reject', ({ path, body }) =>
    updateInvoice(path.id, {
      status: 'failed',
      intent: createIntent({ rejectionReason: body.reason ?? '' }),
    }),
  );
  server.setRoute(
    'get',
    '/invoices/{id}/payments/{record_id}/receipt',
    () => '<h1>Receipt no. 1</h1>',
  );
}
