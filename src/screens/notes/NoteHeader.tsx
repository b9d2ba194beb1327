import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import type {Visit} from '../../store/queries';
import {formatShortDay} from '../../utils/dates';

export function NoteHeader({
  visit: {appointment},
  actions,
}: {
  visit: Visit;
  actions?: ReactNode;
}) {
  const {t} = useTranslation();
  return (
    <Header
      title={t('notes.title')}
      subtitle={`${appointment.clientName} · ${formatShortDay(appointment.start)}`}
      actions={actions}
    />
  );
}
