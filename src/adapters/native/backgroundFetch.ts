import NativeBackgroundFetch from 'react-native-background-fetch';

const FETCH_INTERVAL_MINUTES = 15;

/**
 * Runs `tasks` whenever the platform grants time in the background. Call it from the entry point:
 * Android runs the headless task without mounting the app.
 */
export function startBackgroundFetch(tasks: (() => Promise<void>)[]): void {
  const finishTask = (taskId: string) => NativeBackgroundFetch.finish(taskId);
  async function runTasks(taskId: string) {
    await Promise.allSettled(tasks.map(task => task()));
    finishTask(taskId);
  }

  NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : runTasks(taskId),
  );
  NativeBackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTasks,
    finishTask,
    // It rejects if Background App Refresh is off. The app then catches up when it is opened.
  ).catch(() => undefined);
}
