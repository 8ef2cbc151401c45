import type { GuestPassResponse, GuestPassStatus } from './api';

export const MAX_GUEST_NAME_LENGTH = 40;
export const PASS_DURATIONS_HOURS = [1, 3, 12, 24];

/** A pass can expire after its status was read. */
export function getGuestPassStatus({ status, expiresAt }: GuestPassResponse, nowMs: number): GuestPassStatus {
  return status === 'active' && Date.parse(expiresAt) <= nowMs ? 'expired' : status;
}
