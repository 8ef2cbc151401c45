import type { PaymentAdapters } from '../../../src/infrastructure/adapters/paymentAdapters';

export const previewPaymentAdapters: PaymentAdapters = {};
