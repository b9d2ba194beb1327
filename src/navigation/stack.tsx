import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AppointmentDetailScreen} from '../screens/appointment/AppointmentDetailScreen';
import {ClientDetailScreen} from '../screens/clients/ClientDetailScreen';
import type {Routes} from './routes';

export const Stack = createNativeStackNavigator<Routes>();

export const STACK_OPTIONS = {headerShown: false};

/** In every stack, so that they keep the tab bar when opened from a tab. */
export const DETAIL_SCREENS = (
  <>
    <Stack.Screen
      name="AppointmentDetail"
      component={AppointmentDetailScreen}
    />
    <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
  </>
);
