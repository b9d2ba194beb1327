export const appointment = {};
