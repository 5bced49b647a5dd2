import { createPullThrottle } from '../../src/features/sync/engine/pullThrottle';

const triggerSync = jest.fn();
let throttle: ReturnType<typeof createPullThrottle>;

beforeEach(() => {
  jest.useFakeTimers();
  triggerSync.mockClear();
  throttle = createPullThrottle(triggerSync);
});
afterEach(() => jest.useRealTimers());

function simulateAnnouncedSync(durationMs: number) {
  throttle.handleSyncStart();
  throttle.requestPull();
  jest.advanceTimersByTime(durationMs);
  throttle.handleSyncEnd();
}

test('an announcement to an idle device triggers a sync at once', () => {
  throttle.requestPull();
  expect(triggerSync).toHaveBeenCalledTimes(1);
});

test.each([
  [20, 60],
  [5000, 1000],
])('an announcement during a sync of %i ms triggers another after %i ms', (durationMs, pauseMs) => {
  simulateAnnouncedSync(durationMs);
  jest.advanceTimersByTime(pauseMs - 1);
  expect(triggerSync).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(triggerSync).toHaveBeenCalledTimes(1);
});

test('a sync that starts during the pause replaces the pending pull', () => {
  simulateAnnouncedSync(20);
  throttle.handleSyncStart();
  throttle.handleSyncEnd();
  jest.runAllTimers();
  expect(triggerSync).not.toHaveBeenCalled();
});
