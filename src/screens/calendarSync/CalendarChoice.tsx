import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ExternalCalendar} from '../../api/generated';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {Header} from '../../components/Header';
import {RadioRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';

interface CalendarChoiceProps {
  /** Never empty. */
  calendars: ExternalCalendar[];
  previousName?: string | null;
  onConnect(calendarUrl: string): Promise<void>;
  onChangeAccount(): void;
}

/** The second step of a CalDAV connection. */
export function CalendarChoice({
  calendars,
  previousName,
  onConnect,
  onChangeAccount,
}: CalendarChoiceProps) {
  const {t} = useTranslation();
  const [selectedUrl, setSelectedUrl] = useState(
    (calendars.find(({name}) => name === previousName) ?? calendars[0]).url,
  );
  return (
    <Screen
      header={<Header title={t('calendarSync.connect.chooseTitle')} />}
      footer={
        <Button
          fill
          needsConnection
          label={t('calendarSync.connect.connect')}
          onPress={() => onConnect(selectedUrl)}
        />
      }>
      <Footnote>{t('calendarSync.connect.chooseMessage')}</Footnote>
      <View role="radiogroup">
        <ListCard>
          {calendars.map(({url, name}) => (
            <RadioRow
              key={url}
              icon="calendar-blank-outline"
              title={name}
              isSelected={url === selectedUrl}
              onSelect={() => setSelectedUrl(url)}
            />
          ))}
        </ListCard>
      </View>
      <Button
        variant="text"
        label={t('calendarSync.connect.changeAccount')}
        onPress={onChangeAccount}
      />
    </Screen>
  );
}
