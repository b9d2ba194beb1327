import type {CalendarConnectionKind, CalendarStatus} from '../../api/generated';
import type {IconName} from '../../components/Icon';

export type CalendarProviderId =
  | 'icloud'
  | 'fastmail'
  | 'nextcloud'
  | 'otherCaldav'
  | 'google'
  | 'outlook'
  | 'otherLink';

interface CalendarProvider {
  kind: CalendarConnectionKind;
  icon: IconName;
  /** The CalDAV address, where it is the same for every account. */
  url?: string;
}

/** A provider only selects the form and its help text. The server uses open protocols alone. */
export const PROVIDERS: Record<CalendarProviderId, CalendarProvider> = {
  icloud: {
    kind: 'caldav',
    icon: 'cloud-outline',
    url: 'https://caldav.icloud.com/',
  },
  fastmail: {
    kind: 'caldav',
    icon: 'email-fast-outline',
    url: 'https://caldav.fastmail.com/',
  },
  nextcloud: {kind: 'caldav', icon: 'server-outline'},
  otherCaldav: {kind: 'caldav', icon: 'calendar-sync-outline'},
  google: {kind: 'ical_url', icon: 'calendar-month-outline'},
  outlook: {kind: 'ical_url', icon: 'email-outline'},
  otherLink: {kind: 'ical_url', icon: 'link-variant'},
};

export function listProviderIds(
  kind: CalendarConnectionKind,
): CalendarProviderId[] {
  return (Object.keys(PROVIDERS) as CalendarProviderId[]).filter(
    id => PROVIDERS[id].kind === kind,
  );
}

export function inferProviderId({
  kind,
  url,
}: CalendarStatus): CalendarProviderId {
  if (kind === 'ical_url') {
    return 'otherLink';
  }
  return (
    listProviderIds('caldav').find(id => PROVIDERS[id].url === url) ??
    'otherCaldav'
  );
}
