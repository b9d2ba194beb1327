import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CalendarProviderId} from '../screens/calendarSync/providers';
import type {VisitIds} from '../store/queries';

export type ClientTab = 'visits' | 'notes' | 'intake' | 'payments' | 'details';

export type TabRoutes = {
  TodayTab: NavigatorScreenParams<{Today: undefined}> | undefined;
  CalendarTab: undefined;
  ClientsTab: undefined;
  SettingsTab: undefined;
};

/** Parameters hold IDs and dates, never client data. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Today: undefined;
  Calendar: undefined;
  Clients: undefined;
  Settings: undefined;

  AppointmentDetail: VisitIds;
  /** With `appointmentId` and `clientId` it edits; otherwise the parameters prefill a new one. */
  AppointmentForm:
    | {
        appointmentId?: string;
        clientId?: string;
        serviceId?: string;
        locationId?: string;
        date?: string;
        time?: string;
      }
    | undefined;
  LiveSession: VisitIds;
  SoapNote: VisitIds;
  TakePayment: VisitIds;
  VisitDone: VisitIds & {paymentId?: string};
  PaymentDetail: {clientId: string; paymentId: string};
  Takings: undefined;
  TimeOff: undefined;
  TimeOffForm: {busyBlockId?: string; date?: string; time?: string} | undefined;
  Notifications: undefined;

  ClientDetail: {clientId: string; tab?: ClientTab};
  ClientForm: {clientId?: string} | undefined;
  ClientAlerts: {clientId: string};
  AlertForm: {clientId: string; alertId?: string};
  MergeClients: {clientId: string};
  DeleteClient: {clientId: string};
  ImportClients: undefined;
  FileViewer: {clientId: string; fileId: string};
  SendIntake: {clientId: string; appointmentId?: string};
  IntakeForm: {clientId: string; intakeFormId: string};

  Profile: undefined;
  BookingLink: undefined;
  Locations: undefined;
  LocationForm: {locationId?: string} | undefined;
  Services: undefined;
  ServiceForm: {serviceId?: string} | undefined;
  WellbeingLimits: undefined;
  IntakeQuestions: undefined;
  IntakeQuestionForm: {questionId?: string} | undefined;
  Phrases: undefined;
  NotificationSettings: undefined;
  CalendarSync: undefined;
  CalendarConnect: {providerId: CalendarProviderId};
  Account: undefined;
  ChangePassword: undefined;
  ExportPractice: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
