import { defineTexts } from '../translation';

export const homeNetworkTexts = defineTexts({}, {});

export const homeNetworkErrorTexts = defineTexts({}, {});
