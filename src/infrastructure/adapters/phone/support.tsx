import type { SupportAdapters } from '../supportAdapters';

export const phoneSupportAdapters: SupportAdapters = {};
