import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {Text} from '../../components/Text';
import {useAddendumText, type NoteEditor} from './NoteEditor';

export function UnsentAddendumCard({editor}: {editor: NoteEditor}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const text = useAddendumText(editor).trim();

  async function discardAddendum() {
    const isConfirmed = await confirm({
      title: t('notes.addendum.discardTitle'),
      message: t('notes.conflict.irreversible'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      editor.clearAddendum();
    }
  }

  if (text === '') {
    return null;
  }
  return (
    <Card>
      <Banner
        tone="warning"
        icon="pencil-outline"
        title={t('notes.addendum.unsent')}
        message={t('notes.addendum.unsentMessage')}
      />
      <Text numberOfLines={4}>{text}</Text>
      <Button
        variant="text"
        label={t('notes.addendum.discard')}
        onPress={discardAddendum}
      />
    </Card>
  );
}
