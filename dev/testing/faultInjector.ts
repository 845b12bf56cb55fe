import type { Services } from '@/types/services';

import { createDeferred } from './actionHarness';
import type { TestServices } from './createTestServices';

/**
 * `error` fails one call. `diskFull` fails every write from that call on. After `restart`, that
 * call and all later ones neither run nor settle.
 */
export const FAULT_KINDS = ['error', 'diskFull', 'restart'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Counts the calls after `scheduleFault`, from 0. */
  callIndex: number;
}

export interface FaultInjector {
  services: Services;
  scheduleFault(fault: Fault): void;
  /** The name of the call at `callIndex`, such as `storage.setItem`, or null when there was none. */
  getFaultedCall(): string | null;
  /** Resolves when a `restart` fault has stopped the app. */
  haltSignal: Promise<void>;
}

const FALLIBLE_SERVICES = [
  'fileSystem',
  'imageImport',
  'photoLibrary',
  'sharing',
  'storage',
] as const;

const SYNCHRONOUS_METHODS = ['getUri', 'addChangeListener'];

export const createFaultInjector = (fakes: TestServices): FaultInjector => {
  const haltDeferred = createDeferred();
  let fault: Fault | null = null;
  let callCount = 0;
  let faultedCall: string | null = null;

  const interceptCall = (
    callName: string,
    callMethod: () => unknown,
  ): unknown => {
    if (!fault) return callMethod();
    const callIndex = callCount++;
    if (callIndex < fault.callIndex) return callMethod();
    faultedCall ??= callName;
    switch (fault.kind) {
      case 'error':
        return callIndex === fault.callIndex
          ? Promise.reject(new Error(`${callName} failed`))
          : callMethod();
      case 'diskFull':
        fakes.fileSystem.isDiskFull = true;
        fakes.storage.isDiskFull = true;
        return callMethod();
      case 'restart':
        haltDeferred.resolve();
        return new Promise(() => undefined);
    }
  };

  const wrapService = (name: (typeof FALLIBLE_SERVICES)[number]): object =>
    new Proxy(fakes[name], {
      get: (service, method: string) => {
        const member: unknown = Reflect.get(service, method);
        if (
          typeof member !== 'function' ||
          SYNCHRONOUS_METHODS.includes(method)
        )
          return member;
        return (...args: unknown[]) =>
          interceptCall(`${name}.${method}`, () => member(...args));
      },
    });

  return {
    services: {
      ...fakes,
      ...Object.fromEntries(
        FALLIBLE_SERVICES.map((name) => [name, wrapService(name)]),
      ),
    },
    scheduleFault: (nextFault) => {
      callCount = 0;
      fault = nextFault;
    },
    getFaultedCall: () => faultedCall,
    haltSignal: haltDeferred.promise,
  };
};
