import {
  getStateFromPath,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAdapters} from '../context/AdaptersContext';
import {DEEP_LINK_PREFIX} from '../utils/deepLinks';
import type {Routes} from './routes';

const LINKED_SCREENS = {
  Notifications: 'notifications',
  AppointmentDetail:
    'clients/:clientId([0-9a-f-]+)/appointments/:appointmentId([0-9a-f-]+)',
  IntakeForm:
    'clients/:clientId([0-9a-f-]+)/intake-forms/:intakeFormId([0-9a-f-]+)',
};

/** Pushes the screen that a handspan:// URL names, leaving any open form beneath it. */
export function useDeepLinks(
  navigation: NavigationContainerRef<Routes>,
  isReady: boolean,
): void {
  const {links} = useAdapters();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const openUrl = (url: string | null) => {
      const route =
        url?.startsWith(DEEP_LINK_PREFIX) &&
        getStateFromPath(url.slice(DEEP_LINK_PREFIX.length), {
          screens: LINKED_SCREENS,
        })?.routes[0];
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    };
    links.getInitialUrl().then(openUrl);
    return links.subscribe(openUrl);
  }, [links, navigation, isReady]);
}
