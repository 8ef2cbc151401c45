import { defineTexts } from '../translation';

export const paymentsTexts = defineTexts({}, {});

export const paymentsErrorTexts = defineTexts({}, {});
