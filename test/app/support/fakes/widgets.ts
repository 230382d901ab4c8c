export function createWidgetFakes() {
  return {};
}
