export function createFakePush() {
  return {createPushChannel: () => ({})};
}
