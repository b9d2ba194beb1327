import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PaymentMethod} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {RadioRow} from '../../components/ListRow';
import {usePractice} from '../../store/hooks';
import {METHOD_ICONS, PAYMENT_METHODS} from './paymentDisplay';

export function MethodPicker({
  value,
  onChange,
}: {
  value: PaymentMethod;
  onChange(method: PaymentMethod): void;
}) {
  const {t} = useTranslation();
  const {cardPaymentsEnabled} = usePractice();
  const cardHint = t(
    cardPaymentsEnabled
      ? 'payments.take.cardHint'
      : 'payments.take.cardNotSetUp',
  );
  return (
    <View role="radiogroup" aria-label={t('payments.take.method')}>
      <ListCard>
        {PAYMENT_METHODS.map(method => (
          <RadioRow
            key={method}
            icon={METHOD_ICONS[method]}
            title={t(`payments.methods.${method}`)}
            subtitle={
              method === 'card' ? cardHint : t('payments.take.recordedHint')
            }
            disabled={method === 'card' && !cardPaymentsEnabled}
            isSelected={method === value}
            onSelect={() => onChange(method)}
          />
        ))}
      </ListCard>
    </View>
  );
}
