import type { Graphics } from '@/types/graphics';

export interface GraphicsTracker {
  /** Behaves like the original and records every call. */
  graphics: Graphics;
  calls: { methodName: PropertyKey; result: unknown }[];
  /** The number of calls so far to a method such as `MakeImageFromEncoded`. */
  getCallCount(methodName: string): number;
  /** The type names of the objects that were created and are not disposed yet. */
  getLiveObjects(): string[];
}

interface SkiaObject {
  __typename__: string;
}

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

export const isSkiaObject = (value: unknown): value is SkiaObject =>
  isObject(value) && '__typename__' in value;

export const trackGraphics = (graphics: Graphics): GraphicsTracker => {
  const calls: GraphicsTracker['calls'] = [];
  const liveObjects = new Set<object>();

  const trackResult = (result: unknown): unknown => {
    if (!isSkiaObject(result)) return result;
    // A canvas belongs to its surface, and `Data` on CanvasKit is a plain byte array.
    if (!['Canvas', 'Data'].includes(result.__typename__))
      liveObjects.add(result);
    return trackMethods(result);
  };

  const trackMethods = <Target extends object>(target: Target): Target =>
    new Proxy(target, {
      get: (_target, methodName) => {
        const member: unknown = Reflect.get(target, methodName);
        // The object members of `Skia`, such as `Image`, are factories.
        if (target === graphics.Skia && isObject(member))
          return trackMethods(member);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => {
          if (methodName === 'dispose') liveObjects.delete(target);
          const result: unknown = member.apply(target, args);
          calls.push({ methodName, result });
          return trackResult(result);
        };
      },
    });

  return {
    graphics: { ...graphics, Skia: trackMethods(graphics.Skia) },
    calls,
    getCallCount: (methodName) =>
      calls.filter((call) => call.methodName === methodName).length,
    getLiveObjects: () =>
      [...liveObjects].filter(isSkiaObject).map((item) => item.__typename__),
  };
};
