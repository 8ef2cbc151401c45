// The cache persister throttles its writes with a timer that has no cancel method and would keep a Jest worker alive.
import { timeoutManager } from '@tanstack/react-query';

const timers = new Set<NodeJS.Timeout>();

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timers.add(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, intervalMs) => setInterval(callback, intervalMs),
  clearInterval: timer => clearInterval(timer),
});

afterAll(() => {
  jest.useRealTimers();
  timers.forEach(timer => clearTimeout(timer));
});
