import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {Skeleton} from '../../components/Skeleton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {useStyles} from '../../context/ThemeContext';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {preferencesChanged} from '../../store/slices/preferences';
import type {Theme} from '../../theme';
import {describeDayLoad} from './dayLoad';

const RING_SIZE = 64;
/** On a narrower screen, the two actions share a line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

/** `appointments` is undefined until the schedule has loaded. */
export function WellbeingCard({
  appointments,
  isLoading,
}: {
  appointments?: AppointmentResponse[];
  isLoading: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {clipboard} = useAdapters();
  const {account} = usePractice();
  const styles = useStyles(createStyles);
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const hasGauge = isLoading || !!appointments;

  function copyBookingLink() {
    clipboard.copyText(account.bookingUrl);
    dispatch(preferencesChanged({hasSharedBookingLink: true}));
    showToast(t('today.linkCopied'));
  }

  return (
    <Card style={hasGauge && styles.cardWithGauge}>
      {appointments && <Gauge appointments={appointments} />}
      {isLoading && <Skeleton height={RING_SIZE} />}
      <Stack gap="xs">
        {hasGauge && <Divider />}
        <Row wrap gap="none" style={styles.actions}>
          <Button
            variant="text"
            icon={showsIcons ? 'link-variant' : undefined}
            label={t('today.shareLink')}
            onPress={copyBookingLink}
          />
          {!showsIcons && <View style={styles.separator} />}
          <Button
            variant="text"
            icon={showsIcons ? 'plus' : undefined}
            label={t('today.newAppointment')}
            needsConnection
            onPress={() => navigation.navigate('AppointmentForm')}
          />
        </Row>
      </Stack>
    </Card>
  );
}

function Gauge({appointments}: {appointments: AppointmentResponse[]}) {
  const {fraction, title, subtitle} = describeDayLoad(
    appointments,
    usePractice().limits,
  );
  return (
    <Row accessible gap="lg">
      <ProgressRing
        progress={fraction ?? 0}
        size={RING_SIZE}
        strokeWidth={7}
        color={(fraction ?? 0) > 1 ? 'warning' : 'accent'}
        trackColor="primaryContainer">
        {fraction === null ? (
          <Icon name="heart-outline" color="primary" />
        ) : (
          <Text
            variant="label"
            weight="bold"
            tabular
            maxFontSizeMultiplier={
              1.1
            }>{`${Math.round(fraction * 100)}%`}</Text>
        )}
      </ProgressRing>
      <Stack fill gap="none">
        <Text weight="semibold">{title}</Text>
        <Text variant="label" color="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    cardWithGauge: {paddingBottom: spacing.xs},
    separator: {width: 1, height: 20, backgroundColor: colors.border},
    actions: {justifyContent: 'space-around', marginHorizontal: -spacing.sm},
  });
