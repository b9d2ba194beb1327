export function createPushStandIn() {
  return {createPushChannel: () => ({})};
}
