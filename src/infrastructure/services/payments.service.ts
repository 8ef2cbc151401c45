import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';
import { createIdempotencyKey, type ApiClient } from '../../data/apiClient';
import { refetchAfterEvent } from '../../data/queryCache';
import { RequestError } from '../../data/requestError';
import type { CreatePaymentRequest, PaymentResponse } from '../../domain/api';
import { SECOND_MS } from '../../domain/time';
import type { ShareAdapter } from '../adapters/appAdapters';

const PENDING_POLL_INTERVAL_MS = 3 * SECOND_MS;

function getPayment(api: ApiClient, paymentId: string) {
  return api.request('get', '/payments/{payment_id}', { path: { payment_id: paymentId } });
}

export function createInvoicesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['invoices'],
    queryFn: () => api.request('get', '/invoices'),
    meta: { refetchOn: ['payments_changed'] },
  });
}

export function createPaymentHistoryQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ['payment-history'],
    queryFn: ({ pageParam }) => api.request('get', '/payments', { query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: { refetchOn: ['payments_changed'] },
  });
}

export function createPendingPaymentsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['pending-payments'],
    queryFn: () => api.request('get', '/payments', { query: { status: 'pending' } }),
    select: page => page.items,
    meta: { refetchOn: ['payments_changed'], isMemoryOnly: true },
  });
}

export function createPaymentQuery(api: ApiClient, paymentId: string) {
  return queryOptions({
    queryKey: ['payment', paymentId],
    queryFn: () => getPayment(api, paymentId),
    refetchInterval: query => query.state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    meta: { refetchOn: ['payments_changed'], isMemoryOnly: true },
  });
}

export function createSavedCardsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['saved-cards'],
    queryFn: () => api.request('get', '/cards'),
    meta: { refetchOn: ['payments_changed'] },
  });
}

/** Shows the result of a request on every screen without waiting for `/ws`, which may be disconnected. */
export function storePayment(queryClient: QueryClient, payment: PaymentResponse): void {
  queryClient.setQueryData(['payment', payment.id], payment);
  refetchAfterEvent(queryClient, 'payments_changed');
  refetchAfterEvent(queryClient, 'billing_changed');
}

export function startPayment(api: ApiClient, body: CreatePaymentRequest) {
  return api.request('post', '/payments', { body, idempotencyKey: createIdempotencyKey() });
}

export function checkPayment(api: ApiClient, paymentId: string) {
  return api.request('post', '/payments/{payment_id}/check', { path: { payment_id: paymentId } });
}

export function cancelPayment(api: ApiClient, paymentId: string) {
  return api.request('post', '/payments/{payment_id}/cancel', { path: { payment_id: paymentId } });
}

export function emailReceipt(api: ApiClient, paymentId: string, email: string) {
  return api.request('post', '/payments/{payment_id}/email', { path: { payment_id: paymentId }, body: { email } });
}

export async function shareReceipt(api: ApiClient, share: ShareAdapter, paymentId: string): Promise<void> {
  // Read again, because the cached payment's receipt URL may have expired.
  const { receiptUrl, receiptNo } = await getPayment(api, paymentId);
  if (!receiptUrl) {
    throw new RequestError('not_found', `paymentId=${paymentId} has no receipt`);
  }
  await share.shareFile({ url: receiptUrl, fileName: `receipt-${receiptNo}.pdf`, mimeType: 'application/pdf' });
}

export function deleteSavedCard(api: ApiClient, cardId: string) {
  return api.request('delete', '/cards/{card_id}', { path: { card_id: cardId } });
}
