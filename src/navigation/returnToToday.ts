import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Routes} from './routes';

/** Closes every screen above Today, including those in the Today tab's own stack. */
export function returnToToday(
  navigation: Pick<NativeStackNavigationProp<Routes>, 'popTo'>,
): void {
  navigation.popTo('Tabs', {
    screen: 'TodayTab',
    params: {screen: 'Today', pop: true},
  });
}
