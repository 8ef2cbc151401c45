import { defineTexts } from '../translation';

export const profileTexts = defineTexts({}, {});

export const profileErrorTexts = defineTexts({}, {});
