import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'nabz-background-jobs';
// The shortest interval that Android allows. Both systems can wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Call it at the top level of the entry point. `runJobs` resolves to whether it succeeded. */
  defineTask(runJobs) {
    defineTask(TASK_NAME, async () =>
      (await runJobs()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
