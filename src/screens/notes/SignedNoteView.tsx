import {useTranslation} from 'react-i18next';
import type {SoapNoteResponse} from '../../api/generated';
import {Card, Divider} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {IconCircle} from '../../components/IconCircle';
import {DetailRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {shareServerFile} from '../../store/downloads';
import {useAppDispatch} from '../../store/hooks';
import type {Visit} from '../../store/queries';
import type {Draft} from '../../store/slices/drafts';
import {formatDate, formatDateAndTime} from '../../utils/dates';
import {FilesCard} from '../files/FilesCard';
import {AddendumButton} from './AddendumButton';
import {groupAreas} from './bodyAreas';
import {BodyFigure} from './BodyFigure';
import {FieldTitle} from './FieldTitle';
import {
  describeLocalEdits,
  formatField,
  getVersions,
  SCORE_FIELDS,
  TEXT_FIELDS,
} from './noteContent';
import type {NoteEditor} from './NoteEditor';
import {NoteHeader} from './NoteHeader';
import {UnsentAddendumCard} from './UnsentAddendumCard';
import {UnsentEditsCard} from './UnsentEditsCard';

interface SignedNoteViewProps {
  visit: Visit;
  note: SoapNoteResponse;
  signedAt: string;
  draft: Draft;
  editor: NoteEditor;
}

export function SignedNoteView({
  visit,
  note,
  signedAt,
  draft,
  editor,
}: SignedNoteViewProps) {
  const {appointment, record} = visit;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const filename = t('notes.signed.filename', {
    client: appointment.clientName,
    date: formatDate(appointment.start),
  });
  const hasUnsentEdits = describeLocalEdits(getVersions(draft, note)) !== '';
  const exportPdf = () =>
    dispatch(
      shareServerFile(
        `/soap-notes/${note.id}/pdf`,
        filename,
        'application/pdf',
      ),
    );

  return (
    <Screen
      header={
        <NoteHeader
          visit={visit}
          actions={
            <IconButton
              icon="export-variant"
              color="onHeader"
              label={t('notes.signed.exportPdf')}
              onPress={exportPdf}
            />
          }
        />
      }
      footer={
        !hasUnsentEdits && <AddendumButton note={note} editor={editor} />
      }>
      <UnsentAddendumCard editor={editor} />
      <UnsentEditsCard note={note} draft={draft} />
      <Card>
        <Row gap="md">
          <IconCircle icon="lock-outline" tone="success" />
          <Stack fill gap="none">
            <Text weight="semibold">
              {t('notes.signed.by', {name: note.signedBy ?? ''})}
            </Text>
            <Text variant="label" color="textSecondary">
              {`${formatDateAndTime(signedAt)} · ${appointment.serviceName}`}
            </Text>
          </Stack>
        </Row>
        {TEXT_FIELDS.map(field => (
          <Stack key={field} gap="sm">
            <Divider />
            <FieldTitle field={field} />
            <Text
              selectable
              color={formatField(note, field) ? 'text' : 'textSecondary'}>
              {formatField(note, field) || t('notes.emptyField')}
            </Text>
          </Stack>
        ))}
      </Card>
      {note.addenda.map((addendum, index) => (
        <Card
          key={index}
          title={t('notes.addendum.label')}
          accessory={
            <Text variant="label" color="textSecondary">
              {formatDateAndTime(addendum.at)}
            </Text>
          }>
          <Text selectable>{addendum.text}</Text>
        </Card>
      ))}
      {SCORE_FIELDS.some(field => note[field] !== null) && (
        <Card>
          <Row wrap gap="xl">
            {SCORE_FIELDS.map(field => (
              <DetailRow
                key={field}
                label={t(`notes.fields.${field}`)}
                value={formatField(note, field)}
              />
            ))}
          </Row>
        </Card>
      )}
      {note.bodyAreas.length > 0 && (
        <Card title={t('notes.fields.bodyAreas')}>
          <BodyFigure areas={note.bodyAreas} />
          <Row wrap>
            {groupAreas(note.bodyAreas).map(({label}) => (
              <StatusChip key={label} label={label} />
            ))}
          </Row>
        </Card>
      )}
      {record && <FilesCard record={record} appointmentId={appointment.id} />}
    </Screen>
  );
}
