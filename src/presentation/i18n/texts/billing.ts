import { defineTexts } from '../translation';

export const billingTexts = defineTexts({}, {});

export const billingErrorTexts = defineTexts({}, {});
