import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import type {Visit} from '../../store/queries';
import {formatDate} from '../../utils/dates';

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
      subtitle={`${appointment.clientName} · ${formatDate(appointment.start)}`}
      actions={actions}
    />
  );
}
