import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState, type PropsWithChildren} from 'react';
import {ConfirmProvider} from '../components/ConfirmDialog';
import {ToastHost} from '../components/ToastHost';
import {OfflineContext} from '../context/OfflineContext';
import {useTheme} from '../context/ThemeContext';
import {usePushEvents} from '../push/usePushEvents';
import {useVibrationCues} from '../screens/liveSession/useVibrationCues';
import {LockGate} from '../screens/lock/LockGate';
import {useAppSelector} from '../store/hooks';
import {selectIsOffline} from '../store/selectors';
import {useAutomaticSync} from '../store/sync/useAutomaticSync';
import {useWidgetUpdates} from '../widget/useWidgetUpdates';
import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './RootNavigator';
import type {Routes} from './routes';
import {useDeepLinks} from './useDeepLinks';

export function SignedInApp() {
  return (
    <OfflineProvider>
      <BackgroundWork />
      <LockGate>
        <ConfirmProvider>
          <ErrorBoundary>
            <Navigation />
          </ErrorBoundary>
          <ToastHost />
        </ConfirmProvider>
      </LockGate>
    </OfflineProvider>
  );
}

function OfflineProvider({children}: PropsWithChildren) {
  const isOffline = useAppSelector(selectIsOffline);
  return <OfflineContext value={isOffline}>{children}</OfflineContext>;
}

/** A component of its own, so that the state these hooks watch re-renders no screen. */
function BackgroundWork() {
  useAutomaticSync();
  usePushEvents();
  useWidgetUpdates();
  useVibrationCues();
  return null;
}

function Navigation() {
  const {colors, isDark} = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <RootNavigator />
    </NavigationContainer>
  );
}
