export function BellButton() {
  return null;
}
