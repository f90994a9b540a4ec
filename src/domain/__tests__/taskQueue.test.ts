import { setImmediate } from 'node:timers/promises';
import { createTaskQueue } from '../taskQueue';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const log = [];
  async function runTask(name) {
    log.push(`start ${name}`);
    await setImmediate();
    log.push(`end ${name}`);
  }
  await Promise.all([enqueueTask(() => runTask('a')), enqueueTask(() => runTask('b'))]);
  expect(log).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('reports a failure to its own caller and runs the next task', async () => {
  const enqueueTask = createTaskQueue();
  const failingTask = enqueueTask(() => Promise.reject(new Error('failure')));
  const nextTask = enqueueTask(async () => 'result');
  await expect(failingTask).rejects.toThrow('failure');
  expect(await nextTask).toBe('result');
});
