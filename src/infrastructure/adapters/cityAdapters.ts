export interface CityAdapters {}
