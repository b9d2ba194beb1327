import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PaymentResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {ListCard, SectionTitle} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {usePractice} from '../../store/hooks';
import {formatDateAndTime} from '../../utils/dates';
import {formatReceiptNumber} from './paymentDisplay';
import {useReceipt} from './useReceipt';

export function ReceiptSection({
  payment,
  email,
}: {
  payment: PaymentResponse;
  email: string | null;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {address, qualifications, membershipNumber} = usePractice().account;
  const {sendReceipt, shareReceipt, sentAt} = useReceipt(payment);
  return (
    <>
      <SectionTitle>
        {t('payments.receipt.title', {number: formatReceiptNumber(payment)})}
      </SectionTitle>
      <ListCard>
        {email ? (
          <ListRow
            needsConnection
            icon="email-outline"
            title={t('payments.receipt.send')}
            subtitle={
              sentAt
                ? t('payments.receipt.lastSent', {
                    time: formatDateAndTime(sentAt),
                  })
                : email
            }
            trailing={null}
            onPress={sendReceipt}
          />
        ) : null}
        <ListRow
          needsConnection
          icon="share-variant-outline"
          title={t('payments.receipt.share')}
          subtitle={t('payments.receipt.shareHint')}
          trailing={null}
          onPress={shareReceipt}
        />
      </ListCard>
      {!(address && qualifications && membershipNumber) && (
        <Banner
          tone="primary"
          title={t('payments.receipt.incomplete')}
          message={t('payments.receipt.incompleteHint')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </>
  );
}
