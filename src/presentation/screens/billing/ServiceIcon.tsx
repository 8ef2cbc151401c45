import type { ServiceCode } from '../../../domain/api';
import { IconDisc, type TonedIcon } from '../../components/Icon';

const SERVICE_ICONS: Record<ServiceCode, TonedIcon> = {
  internet: { name: 'web', tone: 'primary' },
  tv: { name: 'television-play', tone: 'accent' },
  intercom: { name: 'doorbell-video', tone: 'warning' },
  socket: { name: 'power-socket-de', tone: 'warning' },
  parking: { name: 'parking', tone: 'success' },
  wifi: { name: 'wifi', tone: 'primary' },
};

export function ServiceIcon({ code }: { code: ServiceCode }) {
  return <IconDisc {...SERVICE_ICONS[code]} />;
}
