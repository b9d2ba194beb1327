import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QrCode} from '../../components/QrCode';
import {Text} from '../../components/Text';
import {getFirstName} from '../../utils/names';
import {listCompletedForms, type OpenForm} from './forms';

interface QrCodeSheetProps {
  record: ClientRecord;
  form: OpenForm;
  isVisible: boolean;
  onClose(): void;
}

/** The code gives way to the answers as soon as the record shows the form as completed. */
export function QrCodeSheet({record, form, ...sheetProps}: QrCodeSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = getFirstName(record.client.name);
  const isFinished = listCompletedForms(record).some(({id}) => id === form.id);

  function openAnswers() {
    sheetProps.onClose();
    navigation.navigate('IntakeForm', {
      clientId: form.clientId,
      intakeFormId: form.id,
    });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t(isFinished ? 'intake.title' : 'intake.qr.title')}>
      {isFinished ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t('intake.qr.completedTitle', {name})}>
          <Button label={t('intake.qr.viewAnswers')} onPress={openAnswers} />
        </EmptyState>
      ) : (
        <>
          <QrCode url={form.url} label={t('intake.qr.label')} />
          <Text color="textSecondary" align="center">
            {t('intake.qr.hint', {name})}
          </Text>
        </>
      )}
    </BottomSheet>
  );
}
