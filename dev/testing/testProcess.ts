import { createAppServices } from '@/lib/appServices';

/**
 * One run of the app, with no React tree, on a device that outlives it. A step is a SQL statement
 * or a change to the location task. Once killed, the process never completes another step.
 */
export async function launchProcess(device) {
  const connection = await device.openDatabase();
  // SQLite rolls back the transaction that a dead process left open.
  await connection.execAsync('ROLLBACK').catch(() => undefined);
  device.clock.clearTimers();

  let remainingStepCount = Infinity;
  let notifyKilled = () => {};
  const countSteps = (target, methodNames) =>
    Object.assign(
      Object.create(target),
      ...methodNames.map((name) => ({
        [name]: (...parameters) => {
          if (remainingStepCount-- > 0) return target[name](...parameters);
          notifyKilled();
          return new Promise(() => {});
        },
      })),
    );

  const services = createAppServices({
    ...device,
    location: countSteps(device.location, ['startTask', 'stopTask']),
    openDatabase: async () => countSteps(connection, ['execAsync', 'runAsync', 'getAllAsync']),
  });
  device.location.defineTask(services.handleFixes);

  return {
    services,
    /** Resolves when the process dies, which is just before step `stepCount + 1` from now. */
    killAfterSteps(stepCount) {
      remainingStepCount = stepCount;
      return new Promise<void>((resolve) => (notifyKilled = resolve));
    },
  };
}
