export function SessionBar() {
  return null;
}
