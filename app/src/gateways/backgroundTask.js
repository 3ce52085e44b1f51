import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "sync-notifications";
// The shortest interval that Android accepts. Both systems treat it as a lower bound.
const MIN_INTERVAL_MINUTES = 15;

/**
 * Defines the periodic task that calls `runTask` while the app is in the background or closed. Call it at the entry
 * module's top level: the system starts the task without mounting any component.
 *
 * async register(), unregister()
 */
export const defineBackgroundTask = (runTask, crashReports) => {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      crashReports.record(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  return {
    register: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
    unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
};
