export const appointmentForm = {};
