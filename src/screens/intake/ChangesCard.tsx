import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import type {AlertResponse} from '../../api/generated';
import {listOpenAlerts} from '../../components/AlertBanner';
import {Banner} from '../../components/Banner';
import {Card, Divider} from '../../components/Card';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatDate} from '../../utils/dates';
import {formatAnswer, listChanges} from './answers';
import type {CompletedForm} from './forms';

interface ChangesCardProps {
  form: CompletedForm;
  previousForm: CompletedForm;
  alerts: AlertResponse[];
}

export function ChangesCard({form, previousForm, alerts}: ChangesCardProps) {
  const {t} = useTranslation();
  const changes = listChanges(form, previousForm);
  const date = formatDate(previousForm.completedAt);
  if (changes.length === 0) {
    return (
      <Banner
        tone="primary"
        icon="equal"
        title={t('intake.form.noChanges', {date})}
      />
    );
  }

  const unreportedAlertIds = listOpenAlerts(alerts)
    .map(({id}) => id)
    .filter(id => !form.reportedAlerts.some(({alertId}) => alertId === id));
  const keysWithUnreportedAlert = previousForm.reportedAlerts
    .filter(({alertId}) => unreportedAlertIds.includes(alertId))
    .map(({answerKey}) => answerKey);

  return (
    <Card title={t('intake.form.changes', {date})}>
      {changes.map(({current, previous}, index) => (
        <Fragment key={current.key}>
          {index > 0 && <Divider />}
          <Stack accessible gap="none">
            <Text variant="label" color="textSecondary">
              {current.question}
            </Text>
            <Text weight="semibold">{formatAnswer(current)}</Text>
            <Text variant="label" color="textSecondary">
              {previous
                ? t('intake.form.previousAnswer', {
                    answer: formatAnswer(previous),
                  })
                : t('intake.form.notAskedBefore')}
            </Text>
            {keysWithUnreportedAlert.includes(current.key) && (
              <Text variant="label" weight="semibold" color="warning">
                {t('intake.form.alertStillOpen')}
              </Text>
            )}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
