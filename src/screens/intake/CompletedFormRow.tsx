import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {formatDate} from '../../utils/dates';
import type {CompletedForm} from './forms';

export function CompletedFormRow({form}: {form: CompletedForm}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const alertTitles = form.reportedAlerts.map(({title}) => title).join('\n');
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate('IntakeForm', {
          clientId: form.clientId,
          intakeFormId: form.id,
        })
      }>
      <IconCircle icon="clipboard-check-outline" />
      <Stack fill gap="xs">
        <Text weight="semibold">
          {t('intake.tab.completed', {date: formatDate(form.completedAt)})}
        </Text>
        <Text variant="label" color="textSecondary">
          {alertTitles || t('intake.tab.noAlerts')}
        </Text>
        <Row>
          {form.reviewedAt ? (
            <StatusChip
              tone="success"
              icon="check"
              label={t('intake.reviewed')}
            />
          ) : (
            <StatusChip tone="warning" label={t('intake.toReview')} />
          )}
        </Row>
      </Stack>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
  });
