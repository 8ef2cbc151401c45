import type { CallResponse } from './api';
import { SECOND_MS } from './time';

export const CALL_DURATION_MS = 60 * SECOND_MS;

export type CallOutcome = 'doorOpened' | 'answeredElsewhere' | 'missed' | 'ended';

/** Returns why `call` is over for this phone, or null while it goes on. */
export function getCallOutcome(call: CallResponse): CallOutcome | null {
  if (call.endReason === 'door_opened') {
    return 'doorOpened';
  }
  if (call.state === 'missed' || call.state === 'ended') {
    return call.state;
  }
  if (call.state === 'active' && !call.answeredHere) {
    return 'answeredElsewhere';
  }
  return call.remainingMs > 0 ? null : 'ended';
}
