import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector, usePractice} from '../../store/hooks';
import {selectAppointments} from '../../store/selectors';
import {preferencesChanged} from '../../store/slices/preferences';
import type {RootState} from '../../store/types';
import type {Theme} from '../../theme';
import {getBookingReadiness} from './bookingReadiness';

// `hasSharedBookingLink` is stored per phone, so it cannot by itself identify a new practice.
const selectIsScheduleEmpty = (state: RootState) =>
  state.schedule.updatedAt !== null && selectAppointments(state).length === 0;

export function SetupChecklist() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const practice = usePractice();
  const {hasLocation, hasService} = getBookingReadiness(practice);
  const {hasSharedBookingLink, isSetupChecklistDismissed} = useAppSelector(
    state => state.preferences,
  );
  const isScheduleEmpty = useAppSelector(selectIsScheduleEmpty);
  const {maxMinutesPerDay, maxAppointmentsPerDay, maxDaysPerWeek} =
    practice.limits;
  const hasLimit = !!(
    maxMinutesPerDay ??
    maxAppointmentsPerDay ??
    maxDaysPerWeek
  );
  const steps = [
    {
      name: 'location',
      isDone: hasLocation,
      route: practice.locations.length > 0 ? 'Locations' : 'LocationForm',
    },
    {
      name: 'service',
      isDone: hasService,
      route: practice.services.length > 0 ? 'Services' : 'ServiceForm',
    },
    {name: 'limits', isDone: hasLimit, route: 'WellbeingLimits'},
    {name: 'link', isDone: hasSharedBookingLink, route: 'BookingLink'},
  ] as const;
  const doneCount = steps.filter(({isDone}) => isDone).length;
  // Limits are optional, so that step alone never keeps the checklist open.
  const isBookable = hasLocation && hasService;
  const needsSharing = isScheduleEmpty && !hasSharedBookingLink;

  if (isSetupChecklistDismissed || (isBookable && !needsSharing)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row>
        <Text role="heading" weight="semibold" style={styles.text}>
          {t('settings.checklist.title')}
        </Text>
        <Text variant="label" color="textSecondary" tabular>
          {t('settings.checklist.progress', {
            doneCount,
            stepCount: steps.length,
          })}
        </Text>
        <IconButton
          icon="close"
          label={t('settings.checklist.hide')}
          onPress={() =>
            dispatch(preferencesChanged({isSetupChecklistDismissed: true}))
          }
          style={styles.hideButton}
        />
      </Row>
      {steps.map(({name, isDone, route}) => {
        const step = t(`settings.checklist.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={isDone ? t('settings.checklist.done', {step}) : step}
            onPress={() => navigation.navigate(route)}
            style={styles.step}>
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              color={isDone ? 'success' : 'primary'}
            />
            <Text
              variant="label"
              color={isDone ? 'textSecondary' : 'text'}
              style={styles.text}>
              {step}
            </Text>
            <Icon name="chevron-right" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const createStyles = ({spacing, sizes}: Theme) =>
  StyleSheet.create({
    card: {gap: 0, paddingVertical: spacing.xs},
    hideButton: {marginRight: -spacing.md},
    step: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    text: {flex: 1},
  });
