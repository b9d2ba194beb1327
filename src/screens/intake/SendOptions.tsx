import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {DetailRow, ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {usePractice} from '../../store/hooks';
import {getFirstName} from '../../utils/names';
import {CompletedFormRow} from './CompletedFormRow';
import {listCompletedForms, type OpenForm} from './forms';
import {OpenLinkRow} from './OpenLinkRow';
import {QrCodeSheet} from './QrCodeSheet';
import {useIntakeLink} from './useIntakeLink';

export interface SendProps {
  record: ClientRecord;
  appointmentId?: string;
}

/** The open link, and every way to send the form other than by e-mail. */
export function SendOptions({record, appointmentId}: SendProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing, clipboard} = useAdapters();
  const therapistName = usePractice().account.displayName;
  const {openForm, createLink, getOrCreateLink, confirmReplacement} =
    useIntakeLink(record, appointmentId);
  const [qrCodeForm, setQrCodeForm] = useState<OpenForm>();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);
  const {client} = record;
  const name = getFirstName(client.name);
  const lastCompletedForm = listCompletedForms(record).at(0);

  async function showQrCode() {
    setQrCodeForm(await getOrCreateLink());
    setIsQrCodeVisible(true);
  }

  async function shareLink() {
    const {url} = await getOrCreateLink();
    await sharing.shareText(
      t('intake.send.shareMessage', {name, therapistName, url}),
    );
  }

  async function copyLink() {
    clipboard.copyText((await getOrCreateLink()).url);
    showToast(t('intake.send.copied'));
  }

  async function replaceLink() {
    if (await confirmReplacement()) {
      await createLink(false);
      showToast(t('intake.send.replaced'));
    }
  }

  return (
    <>
      <ListCard>
        {openForm ? (
          <OpenLinkRow form={openForm} clientName={client.name} />
        ) : (
          <ListRow
            icon="clipboard-text-outline"
            title={t('intake.send.introTitle')}
            subtitle={t('intake.send.introMessage', {name})}
          />
        )}
        {lastCompletedForm && <CompletedFormRow form={lastCompletedForm} />}
      </ListCard>
      {client.email && (
        <Card>
          <DetailRow label={t('intake.send.recipient')} value={client.email} />
        </Card>
      )}
      <SectionTitle>
        {t(client.email ? 'intake.send.ways' : 'intake.send.waysWithoutEmail')}
      </SectionTitle>
      <ListCard>
        <ListRow
          icon="qrcode"
          title={t('intake.send.showQrCode')}
          subtitle={t('intake.send.showQrCodeHint')}
          needsConnection={!openForm}
          onPress={showQrCode}
        />
        <ListRow
          icon="share-variant-outline"
          title={t('intake.send.share')}
          subtitle={t('intake.send.shareHint')}
          needsConnection={!openForm}
          onPress={shareLink}
        />
        <ListRow
          icon="content-copy"
          title={t('intake.send.copy')}
          trailing={null}
          needsConnection={!openForm}
          onPress={copyLink}
        />
        {!client.email && (
          <ListRow
            icon="email-plus-outline"
            title={t('intake.send.addEmail')}
            subtitle={t('intake.send.addEmailHint', {name})}
            onPress={() =>
              navigation.navigate('ClientForm', {clientId: client.id})
            }
          />
        )}
      </ListCard>
      <ListCard>
        {openForm && (
          <ListRow
            needsConnection
            icon="link-variant-off"
            title={t('intake.send.replace')}
            subtitle={t('intake.send.replaceHint')}
            trailing={null}
            onPress={replaceLink}
          />
        )}
        <ListRow
          icon="playlist-edit"
          title={t('intake.send.questions')}
          subtitle={t('intake.send.questionsHint')}
          onPress={() => navigation.navigate('IntakeQuestions')}
        />
      </ListCard>
      {qrCodeForm && (
        <QrCodeSheet
          record={record}
          form={qrCodeForm}
          isVisible={isQrCodeVisible}
          onClose={() => setIsQrCodeVisible(false)}
        />
      )}
    </>
  );
}
