import type { PaymentAdapters } from '../paymentAdapters';

export const phonePaymentAdapters: PaymentAdapters = {};
