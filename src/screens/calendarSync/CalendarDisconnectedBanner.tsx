export function CalendarDisconnectedBanner() {
  return null;
}
