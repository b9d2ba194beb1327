import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGetPaymentQuery, type RebookingOption} from '../../api/generated';
import {Button} from '../../components/Button';
import {PendingScreen} from '../../components/PendingScreen';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useStyles} from '../../context/ThemeContext';
import {returnToToday} from '../../navigation/returnToToday';
import type {ScreenProps} from '../../navigation/routes';
import {useVisit, type Visit} from '../../store/queries';
import type {Theme} from '../../theme';
import {formatDayAndTime, formatDayMonth} from '../../utils/dates';
import {getFirstName} from '../../utils/names';
import {NextAppointment} from './NextAppointment';
import {RebookingCard} from './RebookingCard';
import {useRebooking} from './useRebooking';
import {VisitDoneBanner} from './VisitDoneBanner';

export function VisitDoneScreen({route, navigation}: ScreenProps<'VisitDone'>) {
  const visitQuery = useVisit(route.params);
  const {paymentId} = route.params;
  const {data: payment} = useGetPaymentQuery(paymentId ?? skipToken);
  const visit = visitQuery.data;
  return visit ? (
    <VisitSummary
      visit={visit}
      banner={<VisitDoneBanner visit={visit} payment={payment} />}
      onDone={() => navigation.isFocused() && returnToToday(navigation)}
    />
  ) : (
    <PendingScreen query={visitQuery} />
  );
}

function VisitSummary({
  visit,
  banner,
  onDone,
}: {
  visit: Visit;
  banner: ReactNode;
  onDone(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const rebooking = useRebooking(visit);
  const {appointment} = visit;
  const {selectedOption} = rebooking;

  async function bookNextVisit(option: RebookingOption) {
    await rebooking.bookOption(option);
    showToast(
      t('payments.done.booked', {
        name: getFirstName(appointment.clientName),
        time: formatDayAndTime(option.start),
      }),
    );
    onDone();
  }

  // The banner scrolls with the content, because pinned it would fill a small phone.
  return (
    <Screen
      header={null}
      heroCard={
        <View>
          <View style={styles.banner}>{banner}</View>
          <RebookingCard appointment={appointment} rebooking={rebooking} />
        </View>
      }
      footer={
        <>
          <Button
            fill
            variant={selectedOption ? 'secondary' : 'primary'}
            label={t('payments.done.backToToday')}
            onPress={onDone}
          />
          {selectedOption && (
            <Button
              fill
              needsConnection
              label={t('payments.done.book', {
                day: formatDayMonth(selectedOption.start),
              })}
              onPress={() => bookNextVisit(selectedOption)}
            />
          )}
        </>
      }>
      <NextAppointment currentAppointmentId={appointment.id} />
    </Screen>
  );
}

const CARD_OVERLAP = 56;

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    banner: {
      marginHorizontal: -spacing.lg,
      marginBottom: -CARD_OVERLAP,
      paddingHorizontal: spacing.lg,
      paddingBottom: CARD_OVERLAP + spacing.md,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      backgroundColor: colors.header,
    },
  });
