import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { REPORTS_KEY } from './reports';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const INVOICES_KEY = ['invoices'];

const OVERVIEWS_KEY = [...INVOICES_KEY, 'overviews'];
const AFFECTED_KEYS = [INVOICES_KEY, REPORTS_KEY];
const PENDING_POLL_INTERVAL_MS = 3000;
const IDLE_POLL_INTERVAL_MS = 15_000;

export function useInvoices(filters: ListFilters<'/invoices'>, refetchInterval?: number) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...OVERVIEWS_KEY, 'list', filters],
    fetchPage: cursor => api.get('/invoices', { query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
    refetchInterval,
  });
}

/** The totals of one student. Without `memberId`, those of all that the member may see. */
export function useFeeSummary(memberId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...OVERVIEWS_KEY, 'summary', memberId],
    queryFn: () => api.get('/invoices/summary', { query: { memberId } }),
  });
}

/** Polls an invoice, because only the server learns that a payment was confirmed. */
export function useInvoice(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...INVOICES_KEY, id],
    queryFn: async ({ queryKey }) => {
      const invoice = await api.get('/invoices/{id}', { path: { id } });
      const previous = queryClient.getQueryData<typeof invoice>(queryKey);
      if (
        previous &&
        (previous.status !== invoice.status || previous.balance !== invoice.balance)
      ) {
        queryClient.invalidateQueries({ queryKey: OVERVIEWS_KEY });
      }
      return invoice;
    },
    staleTime: 0,
    refetchInterval: query =>
      query.state.data?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
}

export function usePaymentOptions() {
  const api = useApi();
  return useQuery({
    queryKey: ['paymentOptions'],
    queryFn: () => api.get('/invoices/payment-options'),
    // Never cached: money must not go to an account that the institute has replaced.
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCreateInvoices() {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['BulkInvoiceCreate']) => api.post('/invoices/bulk', { body }),
    AFFECTED_KEYS,
  );
}

export function useUpdateInvoice(id: string) {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['InvoiceUpdate']) => api.patch('/invoices/{id}', { path: { id }, body }),
    AFFECTED_KEYS,
  );
}

export function useCancelInvoice(id: string) {
  const api = useApi();
  return useApiMutation(
    (action: 'cancel' | 'cancel-group') => api.post(`/invoices/{id}/${action}`, { path: { id } }),
    AFFECTED_KEYS,
  );
}

export function useStartPayment(id: string) {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['PaymentStart']) => api.post('/invoices/{id}/pay', { path: { id }, body }),
    AFFECTED_KEYS,
  );
}

export function useRecordPayment(id: string) {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['PaymentCreate']) => api.post('/invoices/{id}/payments', { path: { id }, body }),
    AFFECTED_KEYS,
  );
}

export function useConfirmTransfer(id: string, intentId: string) {
  const api = useApi();
  const path = { id, record_id: intentId };
  return useApiMutation(
    () => api.post('/invoices/{id}/transfers/{record_id}/confirm', { path }),
    AFFECTED_KEYS,
  );
}

export function useRejectTransfer(id: string, intentId: string) {
  const api = useApi();
  const path = { id, record_id: intentId };
  return useApiMutation(
    (body: Schemas['TransferRejection']) =>
      api.post('/invoices/{id}/transfers/{record_id}/reject', { path, body }),
    AFFECTED_KEYS,
  );
}

export function useFetchReceipt(id: string) {
  const api = useApi();
  return useApiMutation((paymentId: string) =>
    api.get('/invoices/{id}/payments/{record_id}/receipt', { path: { id, record_id: paymentId } }),
  );
}
