import {useTranslation} from 'react-i18next';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {formatShortDay} from '../../utils/dates';
import {getFirstName} from '../../utils/names';
import type {OpenForm} from './forms';

interface OpenLinkRowProps {
  form: OpenForm;
  clientName: string;
  onPress?(): void;
}

export function OpenLinkRow({form, clientName, onPress}: OpenLinkRowProps) {
  const {t} = useTranslation();
  const emailedKey = form.isAutomatic ? 'emailedAutomatically' : 'emailed';
  const lines = [
    t(`intake.link.${form.isEmailed ? emailedKey : 'created'}`, {
      date: formatShortDay(form.sentAt),
    }),
    t('intake.link.validUntil', {date: formatShortDay(form.expiresAt)}),
  ];
  return (
    <ListRow
      leading={<IconCircle icon="clock-outline" tone="warning" />}
      title={t('intake.link.waiting', {name: getFirstName(clientName)})}
      subtitle={lines.join('\n')}
      onPress={onPress}
    />
  );
}
