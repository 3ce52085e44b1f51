/** While the task is registered, `window.runBackgroundTask()` runs it as the system would. */
export const defineBackgroundTask = (runTask) => ({
  async register() {
    window.runBackgroundTask = runTask;
  },
  async unregister() {
    delete window.runBackgroundTask;
  },
});
