import {StatusBar} from 'react-native';
import {SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import type {Adapters} from './src/adapters';
import {AdaptersContext} from './src/context/AdaptersContext';
import {SessionContext} from './src/context/SessionContext';
import {ThemeProvider} from './src/context/ThemeContext';
import './src/i18n';
import {SessionSwitch} from './src/navigation/SessionSwitch';
import type {SessionManager} from './src/store/SessionManager';

interface AppProps {
  adapters: Adapters;
  /** Created by the entry point, because background tasks share it and run without a screen. */
  sessionManager: SessionManager;
  initialMetrics?: Metrics | null;
}

export function App({adapters, sessionManager, initialMetrics}: AppProps) {
  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={sessionManager}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <SessionSwitch />
          </ThemeProvider>
        </SafeAreaProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
