import InCallManager from 'react-native-incall-manager';
import { CALL_DURATION_MS } from '../../../domain/call';
import { SECOND_MS } from '../../../domain/time';
import { isAppInBackground } from '../../services/appState.service';
import type { CallAudio } from '../callAdapters';

const VIBRATION_MS = 800;
const VIBRATION_PAUSE_MS = 1200;
const VIBRATION_COUNT = CALL_DURATION_MS / (VIBRATION_MS + VIBRATION_PAUSE_MS);
// InCallManager plays a pattern once, so this one lasts for the whole call.
const VIBRATION_PATTERN_MS = [0, ...Array(VIBRATION_COUNT).fill([VIBRATION_MS, VIBRATION_PAUSE_MS]).flat()];

export const phoneCallAudio: CallAudio = {
  startRingtone() {
    // In the background the call notification rings instead. `_BUNDLE_` is `incallmanager_ringtone.mp3`.
    if (!isAppInBackground()) {
      InCallManager.startRingtone('_BUNDLE_', VIBRATION_PATTERN_MS, 'default', CALL_DURATION_MS / SECOND_MS);
    }
  },
  stopRingtone: () => InCallManager.stopRingtone(),
  startConversation: () => InCallManager.start({ media: 'video' }),
  stopConversation: () => InCallManager.stop(),
  setSpeakerEnabled: isEnabled => InCallManager.setForceSpeakerphoneOn(isEnabled),
};
