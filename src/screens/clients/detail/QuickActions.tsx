import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClientResponse} from '../../../api/generated';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAction} from '../../../components/useAction';
import {useAdapters} from '../../../context/AdaptersContext';
import {useIsOffline} from '../../../context/OfflineContext';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';

// Four labels share one row.
const MAX_LABEL_SCALE = 1.4;

export function QuickActions({client}: {client: ClientResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useAdapters();
  const styles = useStyles(createStyles);
  const {id: clientId, phone} = client;
  const offlineReason = useIsOffline()
    ? t('common.needsConnection')
    : undefined;
  return (
    <Card style={styles.card}>
      {phone ? (
        <>
          <QuickAction
            icon="phone-outline"
            label={t('clients.detail.call')}
            onPress={() => links.openUrl(`tel:${phone}`)}
          />
          <QuickAction
            icon="message-text-outline"
            label={t('clients.detail.text')}
            onPress={() => links.openUrl(`sms:${phone}`)}
          />
        </>
      ) : (
        <QuickAction
          icon="phone-plus-outline"
          label={t('clients.detail.addPhone')}
          onPress={() => navigation.navigate('ClientForm', {clientId})}
        />
      )}
      <QuickAction
        icon="calendar-plus-outline"
        label={t('clients.detail.book')}
        disabledReason={offlineReason}
        onPress={() => navigation.navigate('AppointmentForm', {clientId})}
      />
      <QuickAction
        icon="clipboard-text-outline"
        label={t('clients.detail.intake')}
        onPress={() => navigation.navigate('SendIntake', {clientId})}
      />
    </Card>
  );
}

interface QuickActionProps {
  icon: IconName;
  label: string;
  disabledReason?: string;
  onPress(): unknown;
}

function QuickAction({icon, label, disabledReason, onPress}: QuickActionProps) {
  const styles = useStyles(createStyles);
  const {runAction} = useAction(onPress);
  return (
    <Touchable
      aria-label={disabledReason ? `${label}: ${disabledReason}` : label}
      disabled={!!disabledReason}
      onPress={runAction}
      style={styles.action}>
      <IconCircle icon={icon} tone={disabledReason ? 'neutral' : 'primary'} />
      <Text
        variant="caption"
        weight={disabledReason ? 'regular' : 'semibold'}
        color={disabledReason ? 'textSecondary' : 'primary'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {disabledReason ?? label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row', gap: 0, padding: spacing.md},
    action: {flex: 1, alignItems: 'center', gap: spacing.xs},
  });
