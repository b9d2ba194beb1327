import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClientRecord} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {DetailRow} from '../../../components/ListRow';
import {Row, Stack} from '../../../components/Stack';
import {useAdapters} from '../../../context/AdaptersContext';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {formatPhone} from '../../../utils/phones';
import {FilesCard} from '../../files/FilesCard';

const ADDRESS_FIELDS = ['address', 'accessNotes'] as const;
const CARE_FIELDS = ['emergencyContact', 'gp', 'preferences', 'notes'] as const;

export function DetailsTab({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useAdapters();
  const styles = useStyles(createStyles);
  const {client} = record;
  const {phone, email, dob} = client;

  const renderSection = (
    title: string,
    fieldNames: typeof ADDRESS_FIELDS | typeof CARE_FIELDS,
  ) =>
    fieldNames.some(name => client[name]) && (
      <Card title={title}>
        {fieldNames.map(name => (
          <DetailRow
            key={name}
            label={t(`clients.fields.${name}`)}
            value={client[name]}
          />
        ))}
      </Card>
    );

  return (
    <>
      <Card title={t('clients.sections.contact')}>
        <DetailRow
          label={t('clients.fields.phone')}
          value={phone && formatPhone(phone)}
        />
        {!!email && (
          <Row gap="none" style={styles.emailRow}>
            <Stack fill>
              <DetailRow label={t('clients.fields.email')} value={email} />
            </Stack>
            <IconButton
              icon="email-outline"
              color="primary"
              label={t('clients.detail.sendEmail')}
              onPress={() =>
                links.openUrl(
                  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
                )
              }
            />
          </Row>
        )}
        <DetailRow
          label={t('clients.fields.dob')}
          value={dob && formatDate(dob)}
        />
        {!(phone && email && dob) && (
          <Button
            variant="secondary"
            label={t('clients.detail.addDetails')}
            onPress={() =>
              navigation.navigate('ClientForm', {clientId: client.id})
            }
          />
        )}
      </Card>
      {renderSection(t('clients.sections.homeVisits'), ADDRESS_FIELDS)}
      {renderSection(t('clients.sections.care'), CARE_FIELDS)}
      <FilesCard record={record} />
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({emailRow: {marginRight: -spacing.md}});
