import {memo} from 'react';
import {AccountScreen} from '../screens/account/AccountScreen';
import {ChangePasswordScreen} from '../screens/account/ChangePasswordScreen';
import {ExportPracticeScreen} from '../screens/account/ExportPracticeScreen';
import {DeleteAccountScreen} from '../screens/account/DeleteAccountScreen';
import {AppointmentFormScreen} from '../screens/appointmentForm/AppointmentFormScreen';
import {CalendarConnectScreen} from '../screens/calendarSync/CalendarConnectScreen';
import {CalendarSyncScreen} from '../screens/calendarSync/CalendarSyncScreen';
import {ImportClientsScreen} from '../screens/clientImport/ImportClientsScreen';
import {ClientFormScreen} from '../screens/clients/ClientFormScreen';
import {AlertFormScreen} from '../screens/clients/AlertFormScreen';
import {ClientAlertsScreen} from '../screens/clients/ClientAlertsScreen';
import {MergeClientsScreen} from '../screens/clients/MergeClientsScreen';
import {DeleteClientScreen} from '../screens/clients/DeleteClientScreen';
import {FileViewerScreen} from '../screens/files/FileViewerScreen';
import {SendIntakeScreen} from '../screens/intake/SendIntakeScreen';
import {IntakeFormScreen} from '../screens/intake/IntakeFormScreen';
import {IntakeQuestionsScreen} from '../screens/intake/IntakeQuestionsScreen';
import {IntakeQuestionFormScreen} from '../screens/intake/IntakeQuestionFormScreen';
import {LiveSessionScreen} from '../screens/liveSession/LiveSessionScreen';
import {SoapNoteScreen} from '../screens/notes/SoapNoteScreen';
import {PhrasesScreen} from '../screens/notes/PhrasesScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {NotificationSettingsScreen} from '../screens/notifications/NotificationSettingsScreen';
import {TakePaymentScreen} from '../screens/payments/TakePaymentScreen';
import {VisitDoneScreen} from '../screens/payments/VisitDoneScreen';
import {PaymentDetailScreen} from '../screens/payments/PaymentDetailScreen';
import {TakingsScreen} from '../screens/payments/TakingsScreen';
import {ProfileScreen} from '../screens/settings/ProfileScreen';
import {BookingLinkScreen} from '../screens/settings/BookingLinkScreen';
import {LocationsScreen} from '../screens/settings/LocationsScreen';
import {LocationFormScreen} from '../screens/settings/LocationFormScreen';
import {ServicesScreen} from '../screens/settings/ServicesScreen';
import {ServiceFormScreen} from '../screens/settings/ServiceFormScreen';
import {WellbeingLimitsScreen} from '../screens/settings/WellbeingLimitsScreen';
import {TimeOffScreen} from '../screens/timeOff/TimeOffScreen';
import {TimeOffFormScreen} from '../screens/timeOff/TimeOffFormScreen';
import {DETAIL_SCREENS, Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';

export const RootNavigator = memo(function MemoizedRootNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {DETAIL_SCREENS}
      <Stack.Screen name="CalendarConnect" component={CalendarConnectScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ExportPractice" component={ExportPracticeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
      <Stack.Screen name="CalendarSync" component={CalendarSyncScreen} />
      <Stack.Screen name="ImportClients" component={ImportClientsScreen} />
      <Stack.Screen name="ClientForm" component={ClientFormScreen} />
      <Stack.Screen name="ClientAlerts" component={ClientAlertsScreen} />
      <Stack.Screen name="AlertForm" component={AlertFormScreen} />
      <Stack.Screen name="MergeClients" component={MergeClientsScreen} />
      <Stack.Screen name="DeleteClient" component={DeleteClientScreen} />
      <Stack.Screen name="FileViewer" component={FileViewerScreen} />
      <Stack.Screen name="SendIntake" component={SendIntakeScreen} />
      <Stack.Screen name="IntakeForm" component={IntakeFormScreen} />
      <Stack.Screen name="IntakeQuestions" component={IntakeQuestionsScreen} />
      <Stack.Screen
        name="IntakeQuestionForm"
        component={IntakeQuestionFormScreen}
      />
      <Stack.Screen
        name="LiveSession"
        component={LiveSessionScreen}
        options={{animation: 'slide_from_bottom'}}
      />
      <Stack.Screen name="SoapNote" component={SoapNoteScreen} />
      <Stack.Screen name="Phrases" component={PhrasesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="TakePayment" component={TakePaymentScreen} />
      <Stack.Screen name="VisitDone" component={VisitDoneScreen} />
      <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
      <Stack.Screen name="Takings" component={TakingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="BookingLink" component={BookingLinkScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="LocationForm" component={LocationFormScreen} />
      <Stack.Screen name="Services" component={ServicesScreen} />
      <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
      <Stack.Screen name="WellbeingLimits" component={WellbeingLimitsScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      <Stack.Screen name="TimeOffForm" component={TimeOffFormScreen} />
    </Stack.Navigator>
  );
});
