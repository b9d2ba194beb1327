import {useTranslation} from 'react-i18next';
import type {SoapNoteResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useAppDispatch} from '../../store/hooks';
import type {Visit} from '../../store/queries';
import {rebaseDraft} from './noteActions';
import {
  formatField,
  listDifferingFields,
  mergeVersions,
  type Versions,
} from './noteContent';
import {NoteHeader} from './NoteHeader';
import {useKeepVersion} from './useKeepVersion';

interface ConflictViewProps {
  visit: Visit;
  note: SoapNoteResponse;
  versions: Versions;
}

export function ConflictView({visit, note, versions}: ConflictViewProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const keepVersion = useKeepVersion(note, versions);
  const {local, remote} = versions;
  return (
    <Screen
      header={<NoteHeader visit={visit} />}
      footer={
        <Button
          fill
          icon="call-merge"
          label={t('notes.conflict.keepBoth')}
          onPress={() => dispatch(rebaseDraft(note, mergeVersions(versions)))}
        />
      }>
      <Banner
        tone="warning"
        title={t('notes.conflict.title')}
        message={t('notes.conflict.message')}
      />
      {listDifferingFields(local, remote).map(field => (
        <Card key={field} title={t(`notes.fields.${field}`)}>
          <DetailRow
            label={t('notes.conflict.local')}
            value={formatField(local, field) || t('notes.emptyField')}
          />
          <Divider />
          <DetailRow
            label={t('notes.conflict.remote')}
            value={formatField(remote, field) || t('notes.emptyField')}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        label={t('notes.conflict.keepLocal')}
        onPress={() => keepVersion('local')}
      />
      <Button
        variant="secondary"
        label={t('notes.conflict.keepRemote')}
        onPress={() => keepVersion('remote')}
      />
    </Screen>
  );
}
