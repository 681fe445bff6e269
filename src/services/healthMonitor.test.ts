import { createHealthMonitor } from './healthMonitor';

jest.useFakeTimers();

describe('createHealthMonitor', () => {
  it('polls while offline, and stops once the server answers', async () => {
    const checkHealth = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    const monitor = createHealthMonitor(checkHealth);
    const listener = jest.fn();
    monitor.subscribe(listener);

    await monitor.checkIsOnline();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('ignores a failed check that a later one has overtaken', async () => {
    const slowFailure = new Promise((resolve) => setTimeout(resolve, 5_000, false));
    const monitor = createHealthMonitor(
      jest.fn().mockReturnValueOnce(slowFailure).mockResolvedValue(true),
    );
    const firstCheck = monitor.checkIsOnline();

    await monitor.checkIsOnline();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await firstCheck).toBe(true);
  });
});
