import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'retry-uploads'
// The shortest interval that Android allows. Both systems treat it as a lower bound, and wait for a network.
const MINIMUM_INTERVAL_MINUTES = 15

/** Must run while the entry point loads, because the system starts the task without mounting any screen. */
export function scheduleBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await runTask()
    return BackgroundTaskResult.Success
  })
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
