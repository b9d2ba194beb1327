import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PaymentMethod} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {Stack} from '../../components/Stack';
import {StatusChip, type StatusChipProps} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import type {Routes} from '../../navigation/routes';
import type {VisitIds} from '../../store/queries';
import {formatMoney} from '../../utils/money';
import {METHOD_ICONS} from './paymentDisplay';

/** Opens the payment. */
export function PaymentRow({
  ids,
  title,
  subtitle,
  method,
  amountPence,
  chip,
}: {
  ids: Routes['PaymentDetail'];
  title: string;
  subtitle: string;
  method: PaymentMethod;
  amountPence: number;
  chip?: StatusChipProps;
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={title}
      subtitle={subtitle}
      trailing={
        <Stack gap="xs" style={styles.amount}>
          <Text weight="semibold" tabular>
            {formatMoney(amountPence)}
          </Text>
          {chip && <StatusChip {...chip} />}
        </Stack>
      }
      onPress={() => navigation.navigate('PaymentDetail', ids)}
    />
  );
}

/** Opens Take payment. */
export function UnpaidVisitRow({
  ids,
  title,
  subtitle,
  pricePence,
}: {
  ids: VisitIds;
  title: string;
  subtitle: string;
  pricePence: number;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <StatusChip
          tone="warning"
          label={t('common.chips.due', {amount: formatMoney(pricePence)})}
        />
      }
      onPress={() => navigation.navigate('TakePayment', ids)}
    />
  );
}

const styles = StyleSheet.create({
  amount: {alignItems: 'flex-end', maxWidth: '40%'},
});
