import { shallow } from 'zustand/shallow';
import type { ApiClient } from '../../data/apiClient';
import type { CallResponse } from '../../domain/api';
import type { RoomConnection } from '../adapters/callAdapters';

const FIRST_FRAME_TIMEOUT_MS = 3000;
export const REJOIN_TIMEOUT_MS = 5000;
const STATUS_POLL_INTERVAL_MS = 100;
const VIDEO_STALL_TIMEOUT_MS = 3000;

export interface RoomStatus {
  isConnected: boolean;
  /** `missing` means that no frame came within the timeout, at the start or later. */
  video: 'waiting' | 'playing' | 'missing';
  VideoView: RoomConnection['VideoView'] | null;
}

export const INITIAL_ROOM_STATUS: RoomStatus = { isConnected: false, video: 'waiting', VideoView: null };

/** Keeps a phone in a call's room. The server has no ICE restart, so a lost connection is replaced. */
export class RoomSession {
  private connection!: RoomConnection;
  private status = INITIAL_ROOM_STATUS;
  private isClosed = false;
  private hasMicrophone = false;
  private isMicrophoneEnabled = true;
  private decodedFrameCount = 0;
  private rejoinDeadlineMs = 0;
  private frameDeadlineMs = Date.now() + FIRST_FRAME_TIMEOUT_MS;
  private readonly pollTimer = setInterval(() => this.pollStatus(), STATUS_POLL_INTERVAL_MS);

  constructor(
    private readonly api: ApiClient,
    private readonly call: CallResponse,
    private readonly createConnection: () => RoomConnection,
    private readonly onStatusChange: (status: RoomStatus) => void,
  ) {
    this.joinRoom();
  }

  async startMicrophone(): Promise<void> {
    this.hasMicrophone = true;
    await this.connection.startMicrophone();
    this.connection.setMicrophoneEnabled(this.isMicrophoneEnabled);
  }

  setMicrophoneEnabled(isEnabled: boolean): void {
    this.isMicrophoneEnabled = isEnabled;
    this.connection.setMicrophoneEnabled(isEnabled);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.pollTimer);
    this.connection.close();
  }

  private async joinRoom(): Promise<void> {
    const connection = this.createConnection();
    this.connection = connection;
    this.decodedFrameCount = 0;
    this.rejoinDeadlineMs = Date.now() + REJOIN_TIMEOUT_MS;
    try {
      const answer = await this.api.request('post', '/rooms/join', {
        absoluteUrl: this.call.roomUrl,
        body: { roomToken: this.call.roomToken, sdp: await connection.createOffer() },
      });
      await connection.acceptAnswer(answer.sdp);
      this.updateStatus({ VideoView: connection.VideoView });
      if (this.hasMicrophone) {
        await this.startMicrophone();
      }
    } catch {
      // The connection stays down, so `pollStatus` joins again at `rejoinDeadlineMs`.
    }
  }

  private async pollStatus(): Promise<void> {
    const isConnected = this.connection.getConnectionState() === 'connected';
    if (isConnected) {
      this.rejoinDeadlineMs = Date.now() + REJOIN_TIMEOUT_MS;
    } else if (Date.now() >= this.rejoinDeadlineMs) {
      this.connection.close();
      this.joinRoom();
    }
    this.updateStatus({ isConnected });

    const frameCount = isConnected ? await this.countDecodedFrames() : 0;
    if (frameCount > this.decodedFrameCount) {
      this.decodedFrameCount = frameCount;
      this.frameDeadlineMs = Date.now() + VIDEO_STALL_TIMEOUT_MS;
      this.updateStatus({ video: 'playing' });
    } else if (Date.now() >= this.frameDeadlineMs) {
      this.updateStatus({ video: 'missing' });
    }
  }

  private async countDecodedFrames(): Promise<number> {
    const reports = await this.connection.getStats().catch(() => []);
    return [...reports].find(report => report.type === 'inbound-rtp' && report.framesDecoded)?.framesDecoded ?? 0;
  }

  private updateStatus(changes: Partial<RoomStatus>): void {
    const status = { ...this.status, ...changes };
    if (!this.isClosed && !shallow(status, this.status)) {
      this.status = status;
      this.onStatusChange(status);
    }
  }
}
