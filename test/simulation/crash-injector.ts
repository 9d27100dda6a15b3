import type { SessionDevice } from '@/services/session/session';

/**
 * Kills the app between any two calls to the device. From then on every SQL statement, file
 * operation, secure store call and request fails, so the app cannot clean up after itself.
 */
export class CrashInjector {
  hasCrashed = false;
  private remainingCallCount = Infinity;

  constructor({ database, files, network, secureStore }: SessionDevice) {
    this.guardMethods(files, ['importFile', 'writeFile', 'remove']);
    this.guardMethods(secureStore, ['setItem', 'removeItem']);
    this.guardMethods(network, ['httpAdapter']);
    this.guardMethods(database, ['open', 'remove']);
    const { open } = database;
    database.open = async (name, hexKey) =>
      this.guardMethods(await open(name, hexKey), ['execute']);
  }

  crashAfter(callCount: number) {
    this.remainingCallCount = callCount;
  }

  cancelCrash() {
    this.remainingCallCount = Infinity;
  }

  private guardMethods<Service extends object>(service: Service, methodNames: readonly string[]) {
    for (const name of methodNames) {
      const method = service[name];
      service[name] = async (...args: unknown[]) => {
        this.remainingCallCount -= 1;
        this.hasCrashed ||= this.remainingCallCount < 0;
        if (this.hasCrashed) {
          throw new Error(`The app was killed before ${name}.`);
        }
        return method(...args);
      };
    }
    return service;
  }
}
