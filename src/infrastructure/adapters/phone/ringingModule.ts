import { NativeModules } from 'react-native';

/** Implemented by `RingingModule.kt`, so it exists on Android only. */
interface RingingModule {
  showOverLockScreen(): void;
  /** Resolves to true if the phone is locked, in which case the app is moving to the background. */
  hideFromLockScreen(): Promise<boolean>;
  setWakeLockHeld(isHeld: boolean): void;
  requestBatteryExemption(): Promise<void>;
}

export const ringingModule: RingingModule = NativeModules.Ringing;
