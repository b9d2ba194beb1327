export function LockSettingRow() {
  return null;
}
