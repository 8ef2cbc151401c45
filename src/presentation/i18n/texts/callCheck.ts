import { defineTexts } from '../translation';

export const callCheckTexts = defineTexts({}, {});
