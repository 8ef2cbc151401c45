import type { OrderIcon, OrderStatus } from '../../../domain/api';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';

export const ORDER_ICONS: Record<OrderIcon, { icon: IconName; tone: Tone }> = {
  router: { icon: 'router-wireless', tone: 'primary' },
  intercom: { icon: 'doorbell-video', tone: 'success' },
  tv: { icon: 'television', tone: 'accent' },
  plumbing: { icon: 'pipe-wrench', tone: 'warning' },
  electrical: { icon: 'flash', tone: 'error' },
  cleaning: { icon: 'broom', tone: 'success' },
  tools: { icon: 'tools', tone: 'neutral' },
};

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  new: 'neutral',
  scheduled: 'primary',
  in_progress: 'warning',
  done: 'success',
  cancelled: 'neutral',
};
