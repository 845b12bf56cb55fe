import type { Services } from '@/types/services';

import { createDeferred } from './actionHarness';
import type { TestServices } from './createTestServices';

/**
 * `error` fails one call. `diskFull` fails every write from that call on. After `restart`, that
 * call and all later ones never happen.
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
  /** The call that met the fault, such as `storage.setItem`, or null when none did. */
  getFaultedCall(): string | null;
  /** Resolves when a `restart` fault has stopped the app. */
  halted: Promise<void>;
}

const FALLIBLE_SERVICES = [
  'billing',
  'fileSystem',
  'imageImport',
  'photoLibrary',
  'sharing',
  'storage',
  'viewCapture',
] as const;

const SYNCHRONOUS_METHODS = ['getUri', 'observePurchases', 'addChangeListener'];

/** `purchase` reports a failure in its result; every other method rejects. */
const failCall = async (callName: string): Promise<unknown> => {
  if (callName === 'billing.purchase') return { ok: false, reason: 'error' };
  throw new Error(`${callName} failed`);
};

export const createFaultInjector = (fakes: TestServices): FaultInjector => {
  const halt = createDeferred();
  let fault: Fault | null = null;
  let callCount = 0;
  let faultedCall: string | null = null;

  const interceptCall = (callName: string, call: () => unknown): unknown => {
    if (!fault) return call();
    const callIndex = callCount++;
    if (callIndex < fault.callIndex) return call();
    faultedCall ??= callName;
    switch (fault.kind) {
      case 'error':
        return callIndex === fault.callIndex ? failCall(callName) : call();
      case 'diskFull':
        fakes.fileSystem.isDiskFull = true;
        fakes.storage.isDiskFull = true;
        return call();
      case 'restart':
        halt.resolve();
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
    halted: halt.promise,
  };
};
