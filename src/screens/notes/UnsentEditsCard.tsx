import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {SoapNoteResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {Stack} from '../../components/Stack';
import {showToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import type {Draft} from '../../store/slices/drafts';
import {addAddendum, rebaseDraft} from './noteActions';
import {describeLocalEdits, getVersions} from './noteContent';
import {useKeepVersion} from './useKeepVersion';

/** Offers the edits that a signature from another device shut out as an addendum. */
export function UnsentEditsCard({
  note,
  draft,
}: {
  note: SoapNoteResponse;
  draft: Draft;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const versions = getVersions(draft, note);
  const text = describeLocalEdits(versions);
  const keepVersion = useKeepVersion(note, versions);
  const isConflictEmpty = draft.conflictingNote !== null && text === '';

  useEffect(() => {
    if (isConflictEmpty) {
      dispatch(rebaseDraft(note));
    }
  }, [dispatch, isConflictEmpty, note]);

  async function saveAsAddendum() {
    dispatch(rebaseDraft(await dispatch(addAddendum(note, text))));
    showToast(t('notes.addendum.done'));
  }

  if (text === '') {
    return null;
  }
  return (
    <Card>
      <Banner
        tone="warning"
        title={t('notes.conflict.signedTitle')}
        message={t('notes.conflict.signedMessage')}
      />
      <DetailRow label={t('notes.conflict.local')} value={text} />
      <Stack gap="xs">
        <Button
          needsConnection
          label={t('notes.conflict.addAsAddendum')}
          onPress={saveAsAddendum}
        />
        <Button
          variant="text"
          label={t('common.discard.confirm')}
          onPress={() => keepVersion('remote')}
        />
      </Stack>
    </Card>
  );
}
