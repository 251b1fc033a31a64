import { delay } from 'es-toolkit';
import { createRetryScheduler } from './retryScheduler.service';

const fail = () => Promise.reject(new Error('Task failed'));

function startScheduler(runsByKey) {
  const keys = new Set(Object.keys(runsByKey));
  const scheduler = createRetryScheduler(() =>
    [...keys].map((key) => ({ key, run: () => runsByKey[key]().then(() => keys.delete(key)) })),
  );
  scheduler.runDueTasks();
  return scheduler;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [1, 2, 4, 8, 16, 32, 60, 60]],
  [1, [2, 4, 8, 16, 32, 64, 120, 120]],
])('with jitter %d the delays double up to a cap: %j s', async (jitter, expectedDelaysSec) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  startScheduler({ task: fail });
  await jest.advanceTimersByTimeAsync(0);

  for (const expectedDelaySec of expectedDelaysSec) {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    expect(Date.now() - startMs).toBe(expectedDelaySec * 1000);
  }
});

test('runDueTasks respects the backoff and runAllTasks skips it', async () => {
  const task = jest.fn(fail);
  const scheduler = startScheduler({ task });
  await jest.advanceTimersByTimeAsync(0);

  scheduler.runDueTasks();
  expect(task).toHaveBeenCalledTimes(1);

  scheduler.runAllTasks();
  expect(task).toHaveBeenCalledTimes(2);
});

test('a running task is not started twice', () => {
  const task = jest.fn(() => delay(1000));

  startScheduler({ task }).runAllTasks();

  expect(task).toHaveBeenCalledTimes(1);
});

test('tasks that time out do not starve a later task', async () => {
  const timeOut = () => delay(30_000).then(fail);
  const lastTask = jest.fn().mockResolvedValue();
  startScheduler({ first: timeOut, second: timeOut, lastTask });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(lastTask).toHaveBeenCalledTimes(1);
});

test('nothing starts after stop', async () => {
  const [firstTask, secondTask] = [jest.fn(() => delay(1000).then(fail)), jest.fn(fail)];

  startScheduler({ firstTask, secondTask }).stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(firstTask).toHaveBeenCalledTimes(1);
  expect(secondTask).not.toHaveBeenCalled();
});
