import {Platform} from 'react-native';
import {requestWidgetUpdate} from 'react-native-android-widget';
import {darkTheme, lightTheme, type Theme} from '../../theme';
import {buildNoticeEntry} from '../../widget/buildTimeline';
import type {Widget, WidgetEntry} from '../widget';
import {AndroidWidgetView} from './AndroidWidgetView';
import NativeHandspan from './specs/NativeHandspan';

async function setTimeline(timeline: WidgetEntry[]): Promise<void> {
  await NativeHandspan.scheduleWidgetTimeline(JSON.stringify(timeline));
  // It does nothing on iOS. The name is that of the provider's class in android/.
  await requestWidgetUpdate({
    widgetName: 'TodayWidget',
    renderWidget({height}) {
      const renderView = (theme: Theme) => (
        <AndroidWidgetView entry={timeline[0]} height={height} theme={theme} />
      );
      return {light: renderView(lightTheme), dark: renderView(darkTheme)};
    },
  });
}

export const widget: Widget = {
  // Android's widget is a bitmap that only the app can redraw, and the system may defer the app.
  redrawsOnSchedule: Platform.OS === 'ios',
  setTimeline,
  clearData: () => setTimeline([buildNoticeEntry(Date.now(), 'signedOut')]),
};
