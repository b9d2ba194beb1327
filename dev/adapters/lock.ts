export function createLockStandIns() {
  return {biometrics: {}, screenPrivacy: {}};
}
