import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {ListCard, SectionTitle} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {Footnote} from '../../components/Footnote';
import {SwitchRow} from '../../components/ListRow';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';

export function FeedSection({feedUrl}: {feedUrl: string | null}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {clipboard} = useAdapters();
  const styles = useStyles(createStyles);
  const [createFeed] = useCreateCalendarFeedMutation();
  const [revokeFeed] = useRevokeCalendarFeedMutation();

  async function enableFeed() {
    await createFeed().unwrap();
  }

  async function disableFeed() {
    const isConfirmed = await confirm({
      title: t('calendarSync.feed.revokeTitle'),
      message: t('calendarSync.feed.revokeMessage'),
      confirmLabel: t('calendarSync.feed.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeFeed().unwrap();
    }
  }

  function copyUrl(url: string) {
    clipboard.copyText(url);
    showToast(t('calendarSync.feed.copied'));
  }

  return (
    <>
      <SectionTitle>{t('calendarSync.feed.section')}</SectionTitle>
      <ListCard>
        <SwitchRow
          needsConnection
          icon="calendar-export-outline"
          title={t('calendarSync.feed.toggle')}
          subtitle={t('calendarSync.feed.toggleDetail')}
          value={!!feedUrl}
          onChange={feedUrl ? disableFeed : enableFeed}
        />
        {!!feedUrl && (
          <Stack style={styles.link}>
            <Text variant="label" color="textSecondary">
              {t('calendarSync.feed.instructions')}
            </Text>
            <Button
              variant="secondary"
              icon="content-copy"
              label={t('calendarSync.feed.copy')}
              onPress={() => copyUrl(feedUrl)}
            />
          </Stack>
        )}
      </ListCard>
      <Footnote>{t('calendarSync.feed.delayNote')}</Footnote>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({link: {paddingVertical: spacing.md}});
