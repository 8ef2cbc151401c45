import type { SupportAdapters } from '../../../src/infrastructure/adapters/supportAdapters';

export const previewSupportAdapters: SupportAdapters = {};
