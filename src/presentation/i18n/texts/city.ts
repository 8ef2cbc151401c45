import { defineTexts } from '../translation';

export const cityTexts = defineTexts({}, {});

export const cityErrorTexts = defineTexts({}, {});
