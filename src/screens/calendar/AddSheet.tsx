import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/BottomSheet';

interface AddSheetProps {
  date: string;
  isVisible: boolean;
  onClose(): void;
}

export function AddSheet({date, ...sheetProps}: AddSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('calendar.addTitle')}
      actions={[
        {
          title: t('calendar.newAppointment'),
          icon: 'calendar-plus',
          needsConnection: true,
          onPress: () => navigation.navigate('AppointmentForm', {date}),
        },
        {
          title: t('calendar.addTimeOff'),
          icon: 'coffee-outline',
          needsConnection: true,
          onPress: () => navigation.navigate('TimeOffForm', {date}),
        },
        {
          title: t('calendar.allTimeOff'),
          icon: 'format-list-bulleted',
          onPress: () => navigation.navigate('TimeOff'),
        },
      ]}
    />
  );
}
