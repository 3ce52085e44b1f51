import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { defineBackgroundTask } from "../../src/gateways/backgroundTask";

jest.mock("expo-background-task");
jest.mock("expo-task-manager");

const crashReports = { record: jest.fn() };
const runDefinedTask = () => TaskManager.defineTask.mock.lastCall[1]();

test("registers the task that it defined", async () => {
  await defineBackgroundTask(jest.fn(), crashReports).register();
  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("a completed run reports success to the system", async () => {
  const runTask = jest.fn();
  defineBackgroundTask(runTask, crashReports);
  expect(await runDefinedTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalled();
});

test("a failed run reports failure to the system and records the error", async () => {
  const error = new Error("Storage is full");
  defineBackgroundTask(() => Promise.reject(error), crashReports);
  expect(await runDefinedTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  expect(crashReports.record).toHaveBeenCalledWith(error);
});
