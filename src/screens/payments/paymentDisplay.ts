import type {PaymentMethod, PaymentResponse} from '../../api/generated';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  card: 'credit-card-outline',
  cash: 'cash',
  bank_transfer: 'bank-outline',
  card_reader: 'contactless-payment',
};

export const PAYMENT_METHODS = Object.keys(METHOD_ICONS) as PaymentMethod[];

export const STATE_TONES = {
  pending: 'warning',
  paid: 'success',
  failed: 'error',
  refunded: 'neutral',
  cancelled: 'neutral',
  mistake: 'neutral',
} as const satisfies Record<string, Tone>;

/** The server cancels both an unused card payment and a payment entered by mistake. */
export function getDisplayState({
  status,
  method,
}: PaymentResponse): keyof typeof STATE_TONES {
  return status === 'cancelled' && method !== 'card' ? 'mistake' : status;
}

export function formatReceiptNumber({receiptNumber}: PaymentResponse): string {
  return String(receiptNumber).padStart(4, '0');
}
