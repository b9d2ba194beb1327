/** The phone's entry point: the app and its background tasks, with the native adapters. */
// First, because the storage cipher and `generateId` call `crypto.getRandomValues`.
import 'react-native-get-random-values';
import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import {registerWidgetTaskHandler} from 'react-native-android-widget';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';
import {nativeAdapters} from './src/adapters/native';
import {startBackgroundFetch} from './src/adapters/native/backgroundFetch';
import {
  listenForBackgroundPresses,
  listenForLinks,
} from './src/adapters/native/links';
import {
  deleteAllTemporaryFiles,
  deleteExpiredTemporaryFiles,
} from './src/adapters/native/temporaryFiles';
import {redrawWidget, refreshInBackground} from './src/backgroundTasks';
import {SessionManager} from './src/store/SessionManager';

const {widget} = nativeAdapters;
const sessionManager = new SessionManager(nativeAdapters);

function Root() {
  useEffect(listenForLinks, []);
  return (
    <App
      adapters={nativeAdapters}
      sessionManager={sessionManager}
      initialMetrics={initialWindowMetrics}
    />
  );
}

AppRegistry.registerComponent(appName, () => Root);
registerWidgetTaskHandler(() => redrawWidget(sessionManager, widget));
listenForBackgroundPresses();

startBackgroundFetch([
  () => refreshInBackground(sessionManager, widget),
  deleteExpiredTemporaryFiles,
]);

deleteExpiredTemporaryFiles();
sessionManager.subscribe(() => {
  if (sessionManager.getState().status === 'signed_out') {
    deleteAllTemporaryFiles();
  }
});
