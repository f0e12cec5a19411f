import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'check-push-messages';

/** The shortest interval that Android allows. Both systems treat it as a minimum. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the entry module loads, because a background launch mounts no components. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    const [outcome] = await Promise.allSettled([task()]);
    return outcome.status === 'fulfilled' ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
