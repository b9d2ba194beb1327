import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OpeningInterval} from '../../../api/generated';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {
  formatDayTimes,
  getWeekdayName,
  listDayTimes,
  replaceDayTimes,
  WEEKDAYS,
} from './openingHours';

interface CopyHoursSheetProps {
  isVisible: boolean;
  hours: OpeningInterval[];
  sourceWeekday: number;
  onChange(hours: OpeningInterval[]): void;
  onClose(): void;
}

export function CopyHoursSheet({
  isVisible,
  hours,
  sourceWeekday,
  onChange,
  onClose,
}: CopyHoursSheetProps) {
  const {t} = useTranslation();
  const otherWeekdays = WEEKDAYS.filter(weekday => weekday !== sourceWeekday);
  const [targetWeekdays, setTargetWeekdays] = useState(() =>
    otherWeekdays.filter(weekday => listDayTimes(hours, weekday).length > 0),
  );
  const dayTimes = listDayTimes(hours, sourceWeekday);

  function toggleWeekday(weekday: number) {
    setTargetWeekdays(
      targetWeekdays.includes(weekday)
        ? targetWeekdays.filter(other => other !== weekday)
        : [...targetWeekdays, weekday],
    );
  }

  function copyHours() {
    onChange(replaceDayTimes(hours, targetWeekdays, dayTimes));
    onClose();
  }

  return (
    <BottomSheet
      title={t('settings.hours.copyTitle', {
        day: getWeekdayName(sourceWeekday),
      })}
      isVisible={isVisible}
      onClose={onClose}>
      <Text color="textSecondary">
        {t('settings.hours.copyMessage', {hours: formatDayTimes(dayTimes)})}
      </Text>
      <Row wrap style={styles.chips}>
        {otherWeekdays.map(weekday => (
          <Chip
            key={weekday}
            label={getWeekdayName(weekday)}
            icon={targetWeekdays.includes(weekday) ? 'check' : 'plus'}
            isSelected={targetWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
      <Button
        label={t('settings.hours.copyConfirm')}
        disabled={targetWeekdays.length === 0}
        onPress={copyHours}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({chips: {rowGap: 0}});
