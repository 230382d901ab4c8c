export function createSchedulerFakes() {
  return {};
}
