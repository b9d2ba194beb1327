export const liveSession = {};
