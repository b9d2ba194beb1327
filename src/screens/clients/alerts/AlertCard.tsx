import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  useReopenAlertMutation,
  useResolveAlertMutation,
  type AlertLevel,
  type AlertResponse,
} from '../../../api/generated';
import {useAlertDetails} from '../../../components/AlertBanner';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {useConfirm} from '../../../components/ConfirmDialog';
import type {IconName} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {Row, Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/toasts';
import {useStyles} from '../../../context/ThemeContext';
import {TONES, type Theme} from '../../../theme';
import {formatDate} from '../../../utils/dates';

export const LEVEL_ICONS: Record<AlertLevel, IconName> = {
  postpone: 'hand-back-right-outline',
  allergy: 'allergy',
  check_first: 'stethoscope',
  adapt: 'tune-variant',
};

interface AlertCardProps {
  alert: AlertResponse;
  onEdit(): void;
}

export function AlertCard({alert, onEdit}: AlertCardProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const details = useAlertDetails()(alert);
  const [resolveAlert] = useResolveAlertMutation();
  const [reopenAlert] = useReopenAlertMutation();
  const {id, level, title, resolvedAt} = alert;
  const levelName = t(`common.alerts.levels.${level}`);
  const openTone = level === 'adapt' ? 'warning' : 'error';
  const tone = resolvedAt ? 'neutral' : openTone;
  const source = t(
    alert.intakeFormId
      ? 'clients.alerts.fromIntake'
      : 'clients.alerts.fromTherapist',
    {date: formatDate(alert.createdAt)},
  );

  async function confirmAndResolve() {
    const isConfirmed = await confirm({
      title: t('clients.alerts.resolveTitle'),
      message: t('clients.alerts.resolveMessage', {title}),
      confirmLabel: t('clients.alerts.resolveConfirm'),
    });
    if (isConfirmed) {
      await resolveAlert(id).unwrap();
      showToast(t('clients.alerts.resolved'));
    }
  }

  async function reopenAndNotify() {
    await reopenAlert(id).unwrap();
    showToast(t('clients.alerts.reopened'));
  }

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.summary}>
        <IconCircle icon={LEVEL_ICONS[level]} tone={tone} />
        <Stack fill gap="none">
          {!title.startsWith(levelName) && (
            <Text
              variant="caption"
              weight="semibold"
              color={TONES[tone].foreground}>
              {levelName}
            </Text>
          )}
          <Text weight="semibold">{title}</Text>
          {!!details && <Text variant="label">{details}</Text>}
          <Text variant="label" color="textSecondary">
            {resolvedAt
              ? t('clients.alerts.resolvedOn', {date: formatDate(resolvedAt)})
              : source}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {resolvedAt ? (
        <Button
          needsConnection
          variant="text"
          icon="restore"
          label={t('clients.alerts.reopen')}
          onPress={reopenAndNotify}
        />
      ) : (
        <Row>
          <Button
            fill
            variant="text"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
          <Button
            fill
            needsConnection
            variant="text"
            icon="check"
            label={t('clients.alerts.resolve')}
            onPress={confirmAndResolve}
          />
        </Row>
      )}
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {gap: spacing.xs, paddingBottom: spacing.xs},
    summary: {alignItems: 'flex-start', paddingBottom: spacing.sm},
  });
