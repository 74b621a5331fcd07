import { createSerialQueue, createTimeSlicer } from '../scheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createSerialQueue', () => {
  test('starts a task only after the previous one has ended', async () => {
    const runSerially = createSerialQueue();
    const secondTask = jest.fn(async () => undefined);
    void runSerially(() => new Promise((resolve) => setTimeout(resolve, 100)));
    void runSerially(secondTask);

    await jest.advanceTimersByTimeAsync(99);
    expect(secondTask).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(secondTask).toHaveBeenCalledTimes(1);
  });

  test('continues after a rejected task', async () => {
    const runSerially = createSerialQueue();

    await expect(runSerially(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
    await expect(runSerially(async () => 'result')).resolves.toBe('result');
  });
});

describe('createTimeSlicer', () => {
  test.each([
    [1, 0],
    [50, 1],
  ])('after %i ms of work waits for %i timers', (elapsedMs, timerCount) => {
    const yieldIfDue = createTimeSlicer();
    jest.advanceTimersByTime(elapsedMs);

    void yieldIfDue();

    expect(jest.getTimerCount()).toBe(timerCount);
  });
});
