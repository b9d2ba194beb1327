import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {Header} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QrCode} from '../../components/QrCode';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {preferencesChanged} from '../../store/slices/preferences';
import {getBookingReadiness} from './bookingReadiness';
import {BookingSlugSheet} from './BookingSlugSheet';

export function BookingLinkScreen({navigation}: ScreenProps<'BookingLink'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clipboard, links, sharing} = useAdapters();
  const practice = usePractice();
  const {bookingUrl, bookingSlug} = practice.account;
  const {hasLocation, hasService} = getBookingReadiness(practice);
  const [isChangingSlug, setIsChangingSlug] = useState(false);
  const markLinkShared = () =>
    dispatch(preferencesChanged({hasSharedBookingLink: true}));

  function copyLink() {
    clipboard.copyText(bookingUrl);
    markLinkShared();
    showToast(t('settings.bookingLink.copied'));
  }

  return (
    <Screen
      header={<Header title={t('settings.bookingLink.title')} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            icon="content-copy"
            label={t('settings.bookingLink.copy')}
            onPress={copyLink}
          />
          <Button
            fill
            icon="share-variant-outline"
            label={t('settings.bookingLink.share')}
            onPress={() => sharing.shareText(bookingUrl).then(markLinkShared)}
          />
        </>
      }>
      {!(hasLocation && hasService) && (
        <Banner
          tone="warning"
          title={t('settings.bookingLink.notReadyTitle')}
          message={t(
            `settings.bookingLink.${hasLocation ? 'needsService' : 'needsLocation'}`,
          )}
          onPress={() =>
            navigation.navigate(hasLocation ? 'Services' : 'Locations')
          }
        />
      )}
      <Card>
        <QrCode url={bookingUrl} label={t('settings.bookingLink.qrLabel')} />
        <Stack gap="xs">
          <Text selectable weight="semibold" align="center">
            {bookingUrl.replace(/^https?:\/\//, '')}
          </Text>
          <Text variant="label" color="textSecondary" align="center">
            {t('settings.bookingLink.qrHint')}
          </Text>
        </Stack>
      </Card>
      <ListCard>
        <ListRow
          needsConnection
          icon="eye-outline"
          title={t('settings.bookingLink.open')}
          subtitle={t('settings.bookingLink.openDetail')}
          trailing={<Icon name="open-in-new" size={20} />}
          onPress={() => links.openUrl(bookingUrl)}
        />
        <ListRow
          needsConnection
          icon="pencil-outline"
          title={t('settings.bookingLink.change')}
          subtitle={t('settings.bookingLink.changeDetail', {slug: bookingSlug})}
          onPress={() => setIsChangingSlug(true)}
        />
      </ListCard>
      <BookingSlugSheet
        isVisible={isChangingSlug}
        onClose={() => setIsChangingSlug(false)}
      />
    </Screen>
  );
}
