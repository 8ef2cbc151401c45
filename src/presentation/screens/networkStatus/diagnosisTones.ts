import type { NetworkDiagnosis } from '../../../domain/api';
import type { Tone } from '../../constants/colors';

export const DIAGNOSIS_TONES: Record<NetworkDiagnosis, Tone> = {
  healthy: 'success',
  router_unmonitored: 'success',
  router_unknown: 'neutral',
  blocked: 'accent',
  partial_outage: 'warning',
  router_unresponsive: 'warning',
  router_offline: 'warning',
  line_down: 'error',
  outage: 'error',
};
