export interface PaymentAdapters {}
