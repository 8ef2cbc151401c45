export interface SupportAdapters {}
