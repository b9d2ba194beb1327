import {t} from 'i18next';
import {z} from 'zod';
import type {ServiceResponse} from '../../api/generated';
import {formatAmount, formatMoney, parseAmount} from '../../utils/money';

const DURATION_RANGE = {min: 15, max: 240};
const DEFAULT_DURATION_MIN = 60;
const MAX_PRICE_PENCE = 500_000;

const getDurationError = () =>
  t('settings.services.durationInvalid', DURATION_RANGE);
const getPriceError = () =>
  t('settings.services.priceInvalid', {max: formatMoney(MAX_PRICE_PENCE)});

export const serviceSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, {error: () => t('settings.services.nameRequired')}),
  durationMin: z
    .string()
    .transform(Number)
    .pipe(
      z
        .int({error: getDurationError})
        .min(DURATION_RANGE.min)
        .max(DURATION_RANGE.max),
    ),
  pricePence: z
    .string()
    .transform(parseAmount)
    .pipe(z.number({error: getPriceError}).max(MAX_PRICE_PENCE)),
  active: z.boolean(),
});

export function getServiceValues(
  service?: ServiceResponse,
): z.input<typeof serviceSchema> {
  return {
    name: service?.name ?? '',
    durationMin: String(service?.durationMin ?? DEFAULT_DURATION_MIN),
    pricePence: service ? formatAmount(service.pricePence) : '',
    active: service?.active ?? true,
  };
}
