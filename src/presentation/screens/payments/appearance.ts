import type { CardBrand, SupplierKind } from '../../../domain/api';
import type { PaymentOutcome } from '../../../domain/payments';
import type { TonedIcon } from '../../components/Icon';
import type { Tone } from '../../constants/colors';

export const SUPPLIER_ICONS: Record<SupplierKind, TonedIcon> = {
  electricity: { name: 'flash', tone: 'warning' },
  heating: { name: 'radiator', tone: 'error' },
  water: { name: 'water', tone: 'primary' },
  gas: { name: 'fire', tone: 'accent' },
  housing: { name: 'home-city-outline', tone: 'success' },
  waste: { name: 'recycle', tone: 'success' },
  other: { name: 'receipt-text-outline', tone: 'neutral' },
};

export const OUTCOME_ICONS: Record<PaymentOutcome, TonedIcon> = {
  pending: { name: 'clock-outline', tone: 'warning' },
  succeeded: { name: 'check', tone: 'success' },
  failed: { name: 'close', tone: 'error' },
  cancelled: { name: 'close', tone: 'neutral' },
  partlyRefunded: { name: 'check', tone: 'warning' },
  refunded: { name: 'credit-card-refund-outline', tone: 'neutral' },
};

export const CARD_TONES: Record<CardBrand, Tone> = { mir: 'success', visa: 'primary', mastercard: 'warning' };
