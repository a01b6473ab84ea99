import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('reports the job result %s to the OS as %s', async (hasSucceeded, expectedResult) => {
  backgroundTask.defineTask(async () => hasSucceeded);
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult[expectedResult]);
});
