import type { WifiNetworkResponse } from '../../domain/api';
import type { GeoPoint } from '../../domain/geo';

/** `saved` means that the system has the credentials and decides by itself when to join. */
export type WifiOutcome =
  'connected' | 'saved' | 'cancelled' | 'notInRange' | 'wifiOff' | 'locationRequired' | 'locationOff' | 'failed';

export interface CityAdapters {
  connectToWifi(network: WifiNetworkResponse): Promise<WifiOutcome>;
  /** Needs the location permission. Rejects if the phone cannot determine its position. */
  getCurrentPosition(): Promise<GeoPoint>;
}
