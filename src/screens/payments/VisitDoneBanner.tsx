import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PaymentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Circle} from '../../components/IconCircle';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../context/OfflineContext';
import {useStyles} from '../../context/ThemeContext';
import type {Visit} from '../../store/queries';
import type {Theme} from '../../theme';
import {isPaymentDue} from '../../utils/appointments';
import {formatExactMoney} from '../../utils/money';
import {useReceipt} from './useReceipt';

export function VisitDoneBanner({
  visit,
  payment,
}: {
  visit: Visit;
  payment?: PaymentResponse;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {clientName, pricePence} = visit.appointment;
  return (
    <Stack style={styles.header}>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onHeader"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
      <Circle size={80} color="onHeader">
        <Icon name="check" size={44} color="header" />
      </Circle>
      <Stack gap="none" style={styles.text}>
        <Text role="heading" variant="headline" color="onHeader" align="center">
          {payment
            ? t('payments.done.paid', {
                amount: formatExactMoney(payment.amountPence),
              })
            : t('payments.done.complete')}
        </Text>
        <Text variant="label" color="onHeader" align="center">
          {!payment && isPaymentDue(visit.appointment)
            ? t('payments.done.due', {
                name: clientName,
                amount: formatExactMoney(pricePence),
              })
            : clientName}
        </Text>
      </Stack>
      {payment && (
        <ReceiptButtons payment={payment} email={visit.record?.client.email} />
      )}
    </Stack>
  );
}

function ReceiptButtons({
  payment,
  email,
}: {
  payment: PaymentResponse;
  email?: string | null;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isOffline = useIsOffline();
  const {sendReceipt, shareReceipt, sentAt} = useReceipt(payment);
  if (isOffline) {
    return null;
  }
  return (
    <Row wrap style={styles.buttons}>
      {!!email && (
        <Button
          variant="onHeader"
          icon={sentAt ? 'check' : 'email-outline'}
          label={t(
            sentAt ? 'payments.receipt.sendAgain' : 'payments.receipt.send',
          )}
          onPress={sendReceipt}
        />
      )}
      <Button
        variant="onHeader"
        icon="share-variant-outline"
        label={t(
          email ? 'payments.receipt.shareShort' : 'payments.receipt.share',
        )}
        onPress={shareReceipt}
      />
    </Row>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      paddingTop: spacing.xl,
      paddingBottom: spacing.sm,
    },
    closeButton: {position: 'absolute', top: spacing.sm, left: -spacing.sm},
    text: {alignSelf: 'stretch'},
    buttons: {justifyContent: 'center', marginHorizontal: -spacing.md},
  });
