import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useAdapters} from '../../context/AdaptersContext';
import {useIsLocked} from '../../context/LockContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged} from '../../store/slices/preferences';
import {usePermission} from './usePermission';

/** Asks for the permission when Today first opens. After a refusal it shows until it is used once. */
export function PermissionBanner() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {links} = useAdapters();
  const isLocked = useIsLocked();
  const {permission, requestPermission} = usePermission();
  const isDismissed = useAppSelector(
    state => state.preferences.isPermissionBannerDismissed,
  );

  useEffect(() => {
    if (permission === 'undetermined' && !isLocked) {
      requestPermission();
    }
  }, [permission, isLocked, requestPermission]);

  if (permission !== 'denied' || isDismissed) {
    return null;
  }
  const dismissBanner = () =>
    dispatch(preferencesChanged({isPermissionBannerDismissed: true}));
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('notifications.banner.title')}
      message={t('notifications.banner.message')}
      onPress={() => links.openAppSettings().then(dismissBanner)}
      onDismiss={dismissBanner}
    />
  );
}
