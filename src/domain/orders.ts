import Joi from 'joi';
import type { OrderResponse, OrderStatus } from './api';

export const MAX_COMMENT_LENGTH = 500;
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_SIZE_BYTES = 10 * 1024 ** 2;
export const MAX_BOOKING_DAYS = 365;

/** The statuses through which an order that is not cancelled passes. */
export const ORDER_STEPS: OrderStatus[] = ['new', 'scheduled', 'in_progress', 'done'];

export function isOrderOpen({ status }: OrderResponse): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export function canCancelOrder({ status }: OrderResponse): boolean {
  return status === 'new' || status === 'scheduled';
}

export interface OrderFields {
  type: string;
  addressId: string;
  /** `YYYY-MM-DD`, or empty until chosen. */
  preferredDate: string;
  comment: string;
}

type OrderFieldError = 'choiceRequired' | 'dateRequired' | 'dateInPast' | 'commentTooLong';

const orderSchema = Joi.object<OrderFields>({
  type: Joi.string().required().messages({ '*': 'choiceRequired' }),
  addressId: Joi.string().required().messages({ '*': 'choiceRequired' }),
  preferredDate: Joi.date()
    .iso()
    .min(Joi.ref('$today'))
    .required()
    .messages({ 'date.min': 'dateInPast', '*': 'dateRequired' }),
  comment: Joi.string().allow('').max(MAX_COMMENT_LENGTH).messages({ '*': 'commentTooLong' }),
}).unknown();

/** `today` is the day at the order's address. */
export function validateOrder(fields: OrderFields, today: string): Partial<Record<keyof OrderFields, OrderFieldError>> {
  const { error } = orderSchema.validate(fields, { abortEarly: false, context: { today } });
  return Object.fromEntries(error?.details.map(detail => [detail.path[0], detail.message]) ?? []);
}
