import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClientRecord, ReportedAlert} from '../../api/generated';
import {listOpenAlerts, useAlertDetails} from '../../components/AlertBanner';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import type {CompletedForm} from './forms';

/** The form's own alerts, then the client's other open ones, so that a clear form misleads nobody. */
export function AlertsCard({
  form,
  record,
}: {
  form: CompletedForm;
  record: ClientRecord;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const openAlerts = listOpenAlerts(record.alerts);
  const reportedById = new Map(
    form.reportedAlerts.map(alert => [alert.alertId, alert]),
  );
  const openReportedAlerts = openAlerts.flatMap(
    ({id}) => reportedById.get(id) ?? [],
  );
  const resolvedAlerts = form.reportedAlerts.filter(
    alert => !openReportedAlerts.includes(alert),
  );
  const otherAlerts = openAlerts.filter(({id}) => !reportedById.has(id));

  return (
    <Card
      title={t('intake.form.alerts')}
      accessory={
        <Button
          variant="text"
          label={t('intake.form.manageAlerts')}
          style={styles.manageButton}
          onPress={() =>
            navigation.navigate('ClientAlerts', {clientId: form.clientId})
          }
        />
      }>
      {form.reportedAlerts.length === 0 && (
        <Banner tone="success" message={t('intake.form.noAlerts')} />
      )}
      {openReportedAlerts.map(alert => (
        <AlertItem key={alert.answerKey} alert={alert} />
      ))}
      {resolvedAlerts.map(alert => (
        <AlertItem key={alert.answerKey} alert={alert} isResolved />
      ))}
      {otherAlerts.length > 0 && (
        <Text variant="label" color="textSecondary">
          {t('intake.form.otherAlerts')}
        </Text>
      )}
      {otherAlerts.map(alert => (
        <AlertItem key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}

interface AlertItemProps {
  alert: Omit<ReportedAlert, 'alertId' | 'answerKey'>;
  isResolved?: boolean;
}

function AlertItem({alert, isResolved}: AlertItemProps) {
  const {t} = useTranslation();
  const getDetails = useAlertDetails();
  if (isResolved) {
    const message = [t('intake.form.resolved'), alert.details]
      .filter(Boolean)
      .join(' · ');
    return (
      <Banner
        tone="neutral"
        icon="check"
        title={alert.title}
        message={message}
      />
    );
  }
  // An allergy's title already names its level.
  const level =
    alert.level !== 'allergy' && t(`common.alerts.levels.${alert.level}`);
  return (
    <Banner
      tone={alert.level === 'adapt' ? 'warning' : 'error'}
      icon="alert"
      title={alert.title}
      message={[level, getDetails(alert)].filter(Boolean).join(' · ')}
    />
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    manageButton: {marginVertical: -spacing.md, marginRight: -spacing.xs},
  });
