import type { CityAdapters } from '../cityAdapters';

export const phoneCityAdapters: CityAdapters = {};
