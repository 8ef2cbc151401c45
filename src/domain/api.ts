import type { RealtimeEvent } from './api.generated';

export type * from './api.generated';

export type RealtimeEventType = RealtimeEvent['type'];
export type RealtimeEventOf<Type extends RealtimeEventType> = Extract<RealtimeEvent, { type: Type }>;
