import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {AppointmentStatus} from '../../api/generated';
import {Icon, type IconName} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {TONES, type Theme, type Tone} from '../../theme';
import {formatInterval} from '../../utils/intervals';
import {getFirstName} from '../../utils/names';
import {isAppointment, type CalendarItem, type Entry} from './dayLayout';
import {MAX_GRID_FONT_SCALE} from './useGridMetrics';

const TWO_LINE_MINUTES = 45;
const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'primary',
  in_session: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'neutral',
};
const STATUS_ICONS: Partial<Record<AppointmentStatus, IconName>> = {
  in_session: 'timer-outline',
  completed: 'check',
  no_show: 'account-off-outline',
};

/** A vertical position in the grid, in points. */
export interface Frame {
  top: number;
  height: number;
}

interface EntryCardProps {
  entry: Entry;
  frame: Frame;
  isCompact: boolean;
  onPress(item: CalendarItem): void;
}

export function EntryCard({entry, frame, isCompact, onPress}: EntryCardProps) {
  const {colors, sizes} = useTheme();
  const styles = useStyles(createStyles);
  const {item, columnIndex, columnCount} = entry;
  const {title, details, tone, icon} = useItemContent(item);
  const {foreground, background} = TONES[tone];
  const hasTwoLines = entry.endMinute - entry.startMinute >= TWO_LINE_MINUTES;
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  };
  const missingHeight = Math.max(sizes.touchTarget - frame.height, 0);
  return (
    <View
      style={[
        styles.slot,
        frame,
        {
          left: `${(columnIndex * 100) / columnCount}%`,
          width: `${100 / columnCount}%`,
        },
      ]}>
      <Touchable
        aria-label={[title, formatInterval(item), details].join(', ')}
        hitSlop={{top: missingHeight / 2, bottom: missingHeight / 2}}
        onPress={() => onPress(item)}
        style={[
          styles.card,
          {
            backgroundColor: colors[background],
            borderLeftColor: colors[foreground],
          },
          isAppointment(item) && styles.accented,
          !hasTwoLines && styles.shortCard,
          isCompact && styles.compactCard,
        ]}>
        {isCompact ? (
          <>
            <Text
              variant="caption"
              weight="semibold"
              color={foreground}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.compactTitle}>
              {isAppointment(item) ? getFirstName(title) : title}
            </Text>
            {icon && (hasTwoLines || tone === 'error') && (
              <Icon name={icon} size={14} color={foreground} />
            )}
          </>
        ) : (
          <>
            <Row gap="xs">
              {tone === 'error' && icon && (
                <Icon name={icon} size={16} color={foreground} />
              )}
              <Text
                variant="label"
                weight="semibold"
                color={foreground}
                {...textProps}
                style={styles.title}>
                {title}
                {!hasTwoLines && (
                  <Text
                    variant="caption"
                    color={foreground}
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                    {`  ${details}`}
                  </Text>
                )}
              </Text>
            </Row>
            {hasTwoLines && (
              <Text variant="caption" color={foreground} {...textProps}>
                {details}
              </Text>
            )}
          </>
        )}
      </Touchable>
    </View>
  );
}

function useItemContent(item: CalendarItem): {
  title: string;
  details: string;
  tone: Tone;
  icon?: IconName;
} {
  const {t} = useTranslation();
  if (!isAppointment(item)) {
    return item.source === 'manual'
      ? {
          title: item.label ?? t('calendar.timeOff'),
          details: item.label ? t('calendar.timeOff') : formatInterval(item),
          tone: 'warning',
          icon: 'coffee-outline',
        }
      : {
          title: t('calendar.busy'),
          details: t('calendar.external'),
          tone: 'neutral',
        };
  }
  const {clientName: title, serviceName, locationName, status} = item;
  if (item.hasClash) {
    const details = `${t('common.chips.clash')} · ${serviceName}`;
    return {title, details, tone: 'error', icon: 'calendar-alert'};
  }
  const state =
    status === 'booked' ? locationName : t(`common.status.${status}`);
  return {
    title,
    details: `${serviceName} · ${state}`,
    tone: STATUS_TONES[status],
    icon: STATUS_ICONS[status],
  };
}

const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    slot: {position: 'absolute', padding: 1},
    card: {
      flex: 1,
      paddingTop: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control - 2,
      overflow: 'hidden',
    },
    accented: {borderLeftWidth: 3},
    shortCard: {paddingTop: 0, justifyContent: 'center'},
    compactCard: {paddingTop: 2, paddingHorizontal: 2, borderRadius: 5},
    title: {flexShrink: 1},
    compactTitle: {fontSize: 11, letterSpacing: -0.3},
  });
