import { defineTexts } from '../translation';

export const supportTexts = defineTexts({}, {});

export const supportErrorTexts = defineTexts({}, {});
