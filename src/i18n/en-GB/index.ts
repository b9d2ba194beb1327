import {account} from './account';
import {appointment} from './appointment';
import {appointmentForm} from './appointmentForm';
import {calendar} from './calendar';
import {calendarSync} from './calendarSync';
import {clientImport} from './clientImport';
import {clients} from './clients';
import {common} from './common';
import {device} from './device';
import {files} from './files';
import {intake} from './intake';
import {liveSession} from './liveSession';
import {lock} from './lock';
import {notes} from './notes';
import {notifications} from './notifications';
import {payments} from './payments';
import {settings} from './settings';
import {signIn} from './signIn';
import {timeOff} from './timeOff';
import {today} from './today';
import {widget} from './widget';

export const enGB = {
  account,
  appointment,
  appointmentForm,
  calendar,
  calendarSync,
  clientImport,
  clients,
  common,
  device,
  files,
  intake,
  liveSession,
  lock,
  notes,
  notifications,
  payments,
  settings,
  signIn,
  timeOff,
  today,
  widget,
};
