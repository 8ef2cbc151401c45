import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { createIdempotencyKey, type ApiClient } from '../../data/apiClient';
import { hasErrorCode } from '../../data/requestError';
import type { OrderResponse } from '../../domain/api';
import type { Language } from '../../domain/language';
import type { OrderFields } from '../../domain/orders';
import { MINUTE_MS } from '../../domain/time';
import type { SelectedPhoto } from '../adapters/supportAdapters';

const PHOTO_UPLOAD_TIMEOUT_MS = MINUTE_MS;

// The server translates service names, so the language is part of each key.
export function createOrderTypesQuery(api: ApiClient, language: Language) {
  return queryOptions({ queryKey: ['order-types', language], queryFn: () => api.request('get', '/order-types') });
}

export function createOrdersQuery(api: ApiClient, language: Language) {
  return infiniteQueryOptions({
    queryKey: ['orders', language],
    queryFn: ({ pageParam }) => api.request('get', '/orders', { query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: { refetchOn: ['order_changed'] },
  });
}

export function createOrderQuery(api: ApiClient, language: Language, orderId: string) {
  return queryOptions({
    queryKey: ['orders', language, orderId],
    queryFn: () => api.request('get', '/orders/{order_id}', { path: { order_id: orderId } }),
    meta: { refetchOn: ['order_changed'] },
  });
}

export function cancelOrder(api: ApiClient, orderId: string) {
  return api.request('post', '/orders/{order_id}/cancel', { path: { order_id: orderId } });
}

export interface OrderDraft extends OrderFields {
  photos: SelectedPhoto[];
}

/** Sends one form. A retry reuses the uploaded photos and the idempotency key, so it cannot make a second order. */
export class OrderSender {
  private idempotencyKey = createIdempotencyKey();
  private readonly uploadedIds = new Map<SelectedPhoto, string>();

  constructor(private readonly api: ApiClient) {}

  sendOrder = async ({ photos, ...fields }: OrderDraft): Promise<OrderResponse> => {
    const photoIds = [];
    for (const photo of photos) {
      photoIds.push(this.uploadedIds.get(photo) ?? (await this.uploadPhoto(photo)));
    }
    try {
      const { idempotencyKey } = this;
      return await this.api.request('post', '/orders', { body: { ...fields, photoIds }, idempotencyKey });
    } catch (error) {
      if (hasErrorCode(error, 'order_already_sent', 'photo_unavailable')) {
        // The error's text tells the resident that the next submit is a new request.
        this.idempotencyKey = createIdempotencyKey();
        this.uploadedIds.clear();
      }
      throw error;
    }
  };

  private async uploadPhoto(photo: SelectedPhoto): Promise<string> {
    const body = new FormData();
    body.append('file', photo.file);
    const { id } = await this.api.request('post', '/order-photos', { body, timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS });
    this.uploadedIds.set(photo, id);
    return id;
  }
}
