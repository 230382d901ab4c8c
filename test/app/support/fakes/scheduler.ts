export function createSchedulerFakes() {
  return { backgroundScheduler: { defineTask: jest.fn(), scheduleTask: jest.fn(async () => {}) } };
}
