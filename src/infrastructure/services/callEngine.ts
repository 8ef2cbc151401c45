import { createStore } from 'zustand';
import type { ApiClient } from '../../data/apiClient';
import { hasErrorCode } from '../../data/requestError';
import type { CallResponse } from '../../domain/api';
import { getCallOutcome, type CallOutcome } from '../../domain/call';
import type { PermissionAdapter, PermissionResult } from '../adapters/appAdapters';
import type { CallAdapters } from '../adapters/callAdapters';
import { INITIAL_ROOM_STATUS, RoomSession, type RoomStatus } from './roomSession';

export const OUTCOME_DISPLAY_MS = 1500;

export interface CurrentCall {
  details: CallResponse;
  phase: 'ringing' | 'answering' | 'talking' | 'finished';
  outcome: CallOutcome | null;
  /** On the phone's clock, computed from the server's remaining time, so a wrong clock does not matter. */
  deadlineMs: number;
  answeredAtMs: number | null;
  room: RoomStatus;
  isMuted: boolean;
  isSpeakerEnabled: boolean;
  isMicrophoneDenied: boolean;
}

/** Owns the phone's one call, outside React, so that it also runs with no screen mounted. */
export class CallEngine {
  readonly store = createStore<{ call: CurrentCall | null }>(() => ({ call: null }));
  private readonly finishedCallIds = new Set<string>();
  private room: RoomSession | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly api: ApiClient,
    private readonly adapters: CallAdapters,
    private readonly permissions: PermissionAdapter,
  ) {}

  private get call(): CurrentCall | null {
    return this.store.getState().call;
  }

  /** Accepts a call's state from any source, in any order, any number of times. */
  receiveCall(details: CallResponse): void {
    if (this.finishedCallIds.has(details.id)) {
      return;
    }
    const outcome = getCallOutcome(details);
    if (!this.call && !outcome) {
      this.startCall(details);
    }
    if (this.call?.details.id !== details.id) {
      // A second door waits for the first call to be dismissed, so that Open never changes its target.
      if (outcome) {
        this.finishedCallIds.add(details.id);
      }
      return;
    }
    this.updateCall({ details });
    if (outcome) {
      this.finishCall(details.id, outcome);
    } else if (details.answeredHere && this.call.phase !== 'talking') {
      this.startConversation();
    }
  }

  /** Asks the server for the current call, in case an event was missed. */
  async syncCurrentCall(): Promise<void> {
    const idBeforeRequest = this.call?.details.id;
    let details: CallResponse | null;
    try {
      details = await this.api.request('get', '/calls/current');
    } catch {
      // The next poll or reconnect asks again, and the local deadline still ends the call.
      return;
    }
    if (idBeforeRequest && idBeforeRequest !== details?.id) {
      this.finishCall(idBeforeRequest, 'ended');
    }
    if (details) {
      this.receiveCall(details);
    }
  }

  /** Rejects, and keeps ringing, if the request fails while the call is still answerable. */
  async answerCall(): Promise<void> {
    if (this.call?.phase !== 'ringing') {
      return;
    }
    const callId = this.call.details.id;
    this.adapters.audio.stopRingtone();
    this.updateCall({ phase: 'answering' });
    try {
      this.receiveCall(await this.api.request('post', '/calls/{call_id}/answer', { path: { call_id: callId } }));
    } catch (error) {
      this.handleAnswerFailure(callId, error);
    }
  }

  /** Declines a ringing call or ends an answered one. */
  async leaveCall(): Promise<void> {
    if (!this.call || this.call.phase === 'finished') {
      return;
    }
    const callId = this.call.details.id;
    const route = this.call.phase === 'ringing' ? '/calls/{call_id}/decline' : '/calls/{call_id}/end';
    this.dismissCall();
    // If the request is lost, the server's deadline ends the call.
    await this.api.request('post', route, { path: { call_id: callId } }).catch(() => {});
    await this.syncCurrentCall();
  }

  /** Shows `outcome` briefly, then dismisses the call. Does nothing unless `callId` is the call in progress. */
  finishCall(callId: string, outcome: CallOutcome): void {
    if (this.call?.details.id !== callId || this.call.phase === 'finished') {
      return;
    }
    this.releaseCall(this.call);
    this.updateCall({ phase: 'finished', outcome, room: INITIAL_ROOM_STATUS });
    this.timer = setTimeout(() => {
      this.dismissCall();
      this.syncCurrentCall();
    }, OUTCOME_DISPLAY_MS);
  }

  dismissCall(): void {
    if (this.call) {
      this.releaseCall(this.call);
      this.store.setState({ call: null });
    }
  }

  setMuted(isMuted: boolean): void {
    this.room?.setMicrophoneEnabled(!isMuted);
    this.updateCall({ isMuted });
  }

  setSpeakerEnabled(isSpeakerEnabled: boolean): void {
    this.adapters.audio.setSpeakerEnabled(isSpeakerEnabled);
    this.updateCall({ isSpeakerEnabled });
  }

  /** Call it when the user may have allowed the microphone in the system settings. */
  recheckMicrophone(): void {
    if (this.call?.isMicrophoneDenied) {
      this.applyMicrophonePermission(this.permissions.checkPermission('microphone'));
    }
  }

  private startCall(details: CallResponse): void {
    this.store.setState({
      call: {
        details,
        phase: details.answeredHere ? 'answering' : 'ringing',
        outcome: null,
        deadlineMs: Date.now() + details.remainingMs,
        answeredAtMs: null,
        room: INITIAL_ROOM_STATUS,
        isMuted: false,
        // The resident is looking at the video, not holding the phone to an ear.
        isSpeakerEnabled: true,
        isMicrophoneDenied: false,
      },
    });
    if (!details.answeredHere) {
      this.adapters.audio.startRingtone();
    }
    this.timer = setTimeout(
      () => this.finishCall(details.id, this.call?.phase === 'ringing' ? 'missed' : 'ended'),
      details.remainingMs,
    );
    this.room = new RoomSession(this.api, details, this.adapters.createRoomConnection, room =>
      this.updateCall({ room }),
    );
    this.permissions.checkPermission('microphone').then(result => {
      if (result === 'blocked') {
        this.updateCall({ isMicrophoneDenied: true });
      }
    });
  }

  private startConversation(): void {
    this.adapters.audio.stopRingtone();
    this.adapters.audio.startConversation();
    this.updateCall({ phase: 'talking', answeredAtMs: Date.now() });
    this.setSpeakerEnabled(true);
    this.applyMicrophonePermission(this.permissions.requestPermission('microphone'));
  }

  private async applyMicrophonePermission(pendingResult: Promise<PermissionResult>): Promise<void> {
    const { room } = this;
    let isMicrophoneDenied = (await pendingResult) !== 'granted';
    // The call can end while the permission dialog is open.
    if (!isMicrophoneDenied && room === this.room && this.call?.phase === 'talking') {
      await room?.startMicrophone().catch(() => {
        isMicrophoneDenied = true;
      });
    }
    if (room === this.room) {
      this.updateCall({ isMicrophoneDenied });
    }
  }

  private handleAnswerFailure(callId: string, error: unknown): void {
    if (hasErrorCode(error, 'call_already_answered')) {
      this.finishCall(callId, 'answeredElsewhere');
    } else if (hasErrorCode(error, 'call_ended', 'not_found')) {
      this.finishCall(callId, 'ended');
    } else if (this.call?.details.id === callId && this.call.phase === 'answering') {
      this.updateCall({ phase: 'ringing' });
      throw error;
    }
  }

  private releaseCall(call: CurrentCall): void {
    this.finishedCallIds.add(call.details.id);
    clearTimeout(this.timer);
    this.room?.close();
    this.room = null;
    this.adapters.audio.stopRingtone();
    if (call.phase === 'talking') {
      this.adapters.audio.stopConversation();
    }
  }

  private updateCall(changes: Partial<CurrentCall>): void {
    if (this.call) {
      this.store.setState({ call: { ...this.call, ...changes } });
    }
  }
}
