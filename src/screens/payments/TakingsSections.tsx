import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LedgerEntry, MethodTotal, UnpaidVisits} from '../../api/generated';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {formatShortDay} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {METHOD_ICONS} from './paymentDisplay';
import {PaymentRow, UnpaidVisitRow} from './PaymentRows';

export function MethodTotalsCard({totals}: {totals: MethodTotal[]}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const largestPence = Math.max(1, ...totals.map(({netPence}) => netPence));
  return (
    <Card title={t('payments.takings.byMethod')}>
      {totals.map(({method, netPence}) => (
        <Row key={method} gap="md" accessible>
          <Icon name={METHOD_ICONS[method]} color="onPrimaryContainer" />
          <Stack fill gap="xs">
            <Row wrap style={styles.methodText}>
              <Text variant="label">{t(`payments.methods.${method}`)}</Text>
              <Text variant="label" weight="semibold" tabular>
                {formatMoney(netPence)}
              </Text>
            </Row>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {width: `${(Math.max(0, netPence) / largestPence) * 100}%`},
                ]}
              />
            </View>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

export function UnpaidSection({unpaid}: {unpaid: UnpaidVisits}) {
  const {t} = useTranslation();
  if (unpaid.visitCount === 0) {
    return null;
  }
  const omittedCount = unpaid.visitCount - unpaid.latestVisits.length;
  return (
    <>
      <SectionTitle>
        {t('payments.takings.unpaid', {amount: formatMoney(unpaid.totalPence)})}
      </SectionTitle>
      <ListCard>
        {unpaid.latestVisits.map(({appointmentId, clientId, ...visit}) => (
          <UnpaidVisitRow
            key={appointmentId}
            ids={{appointmentId, clientId}}
            title={visit.clientName}
            subtitle={`${formatShortDay(visit.start)} · ${visit.serviceName}`}
            pricePence={visit.pricePence}
          />
        ))}
      </ListCard>
      {omittedCount > 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {t('payments.takings.moreUnpaid', {count: omittedCount})}
        </Text>
      )}
    </>
  );
}

export function LatestEntriesSection({entries}: {entries: LedgerEntry[]}) {
  const {t} = useTranslation();
  const chips = {
    payment: undefined,
    refund: {label: t('payments.takings.refund'), tone: 'neutral'},
    mistake: {label: t('payments.states.mistake'), tone: 'neutral'},
  } as const;
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('payments.takings.latest')}</SectionTitle>
      <ListCard>
        {entries.map(({paymentId, clientId, ...entry}) => (
          <PaymentRow
            key={`${entry.type}-${paymentId}`}
            ids={{clientId, paymentId}}
            title={entry.clientName}
            subtitle={`${formatShortDay(entry.occurredAt)} · ${t(`payments.methods.${entry.method}`)}`}
            method={entry.method}
            amountPence={entry.amountPence}
            chip={chips[entry.type]}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {t('payments.takings.basis')}
      </Text>
    </>
  );
}

const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    methodText: {justifyContent: 'space-between'},
    track: {
      height: 6,
      borderRadius: radii.full,
      backgroundColor: colors.neutralContainer,
    },
    bar: {flex: 1, borderRadius: radii.full, backgroundColor: colors.accent},
  });
