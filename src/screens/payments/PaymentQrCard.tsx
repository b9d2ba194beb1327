import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {QrCode} from '../../components/QrCode';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {getFirstName} from '../../utils/names';

export function PaymentQrCard({
  url,
  amount,
  clientName,
}: {
  url: string;
  amount: string;
  clientName: string;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Text tabular adjustsFontSizeToFit numberOfLines={1} variant="display">
        {amount}
      </Text>
      <QrCode url={url} label={t('payments.qr.label')} />
      <Text align="center">
        {t('payments.qr.instruction', {name: getFirstName(clientName)})}
      </Text>
      <Row aria-live="polite">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="label" color="textSecondary" style={styles.status}>
          {t('payments.qr.waiting')}
        </Text>
      </Row>
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl},
    status: {flexShrink: 1},
  });
