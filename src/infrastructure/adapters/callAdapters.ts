import type { ComponentType } from 'react';

interface RoomVideoProps {
  fit: 'cover' | 'contain';
}

/** One WebRTC connection that receives video and exchanges audio. */
export interface RoomConnection {
  /** Draws the received video, filling its parent. */
  VideoView: ComponentType<RoomVideoProps>;
  createOffer(): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  /** Attaches the microphone without renegotiation. */
  startMicrophone(): Promise<void>;
  setMicrophoneEnabled(isEnabled: boolean): void;
  getConnectionState(): string;
  getStats(): Promise<Iterable<{ type: string; framesDecoded?: number }>>;
  close(): void;
}

export interface CallAudio {
  startRingtone(): void;
  stopRingtone(): void;
  startConversation(): void;
  stopConversation(): void;
  setSpeakerEnabled(isEnabled: boolean): void;
}

export interface CallAdapters {
  audio: CallAudio;
  createRoomConnection(): RoomConnection;
}
