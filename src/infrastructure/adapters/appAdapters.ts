import type { ComponentType } from 'react';
import type { KeyValueStorage } from '../../data/storage';
import type { Language } from '../../domain/language';
import type { Unsubscribe } from '../../domain/listeners';
import type { CallAdapters } from './callAdapters';
import type { CityAdapters } from './cityAdapters';
import type { PaymentAdapters } from './paymentAdapters';
import type { PushAdapters } from './pushAdapters';
import type { SupportAdapters } from './supportAdapters';
import type { VideoSurfaceProps } from './videoSurface';

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PermissionName = 'microphone' | 'location';
/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  checkPermission(name: PermissionName): Promise<PermissionResult>;
  requestPermission(name: PermissionName): Promise<PermissionResult>;
  openAppSettings(): Promise<void>;
}

export interface SharedFile {
  /** Must work without the session token. */
  url: string;
  fileName: string;
  mimeType: string;
}

export interface ShareAdapter {
  /** Downloads the file and opens the share sheet. Dismissing the sheet is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
}

/** Only the dates' local calendar and clock fields are meaningful. */
export interface DateWheelProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumValue?: Date;
  maximumValue?: Date;
  language: Language;
  isDark: boolean;
  onChange(value: Date): void;
}

/** Everything that needs native code. Each entry point builds its own set and passes it to `App`. */
export interface AppAdapters {
  apiUrl: string;
  deviceName: string;
  deviceLanguage: Language;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  permissions: PermissionAdapter;
  share: ShareAdapter;
  createWebSocket(url: string): WebSocket;
  playHaptic(kind: 'success' | 'error'): void;
  hideSplashScreen(): void;
  DateWheel: ComponentType<DateWheelProps>;
  VideoSurface: ComponentType<VideoSurfaceProps>;
  call: CallAdapters;
  push: PushAdapters;
  support: SupportAdapters;
  city: CityAdapters;
  payment: PaymentAdapters;
}
