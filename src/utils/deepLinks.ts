/** The handspan:// URLs that notifications and widgets open. See navigation/useDeepLinks.ts. */
export const DEEP_LINK_PREFIX = 'handspan://';
export const NOTIFICATIONS_URL = `${DEEP_LINK_PREFIX}notifications`;

export function buildAppointmentUrl(
  clientId: string,
  appointmentId: string,
): string {
  return `${DEEP_LINK_PREFIX}clients/${clientId}/appointments/${appointmentId}`;
}

export function buildIntakeFormUrl(
  clientId: string,
  intakeFormId: string,
): string {
  return `${DEEP_LINK_PREFIX}clients/${clientId}/intake-forms/${intakeFormId}`;
}
