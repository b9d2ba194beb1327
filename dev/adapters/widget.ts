export function createWidgetStandIn() {
  return {async clearData() {}};
}
