import type { Graphics } from '@/types/graphics';

export interface GraphicsTracker {
  /** Behaves like the original and records every call. */
  graphics: Graphics;
  /** The number of calls so far to a method such as `MakeImageFromEncoded`. */
  getCallCount(methodName: string): number;
  /** The time spent so far inside one method or, without `methodName`, inside all of Skia. */
  getDurationMs(methodName?: string): number;
  /** The type names of the objects that were created and are not disposed yet. */
  getLiveObjects(): string[];
}

interface SkiaObject {
  __typename__: string;
}

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const isSkiaObject = (value: unknown): value is SkiaObject =>
  isObject(value) && '__typename__' in value;

export const trackGraphics = (
  graphics: Graphics,
  getTimeMs = (): number => performance.now(),
): GraphicsTracker => {
  const callCounts = new Map<PropertyKey, number>();
  const liveObjects = new Set<object>();
  const durationsMs = new Map<PropertyKey, number>();

  const trackResult = (result: unknown): unknown => {
    if (!isSkiaObject(result)) return result;
    // A canvas belongs to its surface, and `Data` on CanvasKit is a plain byte array.
    if (!['Canvas', 'Data'].includes(result.__typename__))
      liveObjects.add(result);
    return trackMethods(result);
  };

  const trackMethods = <Target extends object>(target: Target): Target =>
    new Proxy(target, {
      get: (_target, name) => {
        const member: unknown = Reflect.get(target, name);
        // `Skia.Image` and its siblings are factories.
        if (target === graphics.Skia && isObject(member))
          return trackMethods(member);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => {
          callCounts.set(name, (callCounts.get(name) ?? 0) + 1);
          if (name === 'dispose') liveObjects.delete(target);
          const startMs = getTimeMs();
          const result: unknown = member.apply(target, args);
          const durationMs = getTimeMs() - startMs;
          durationsMs.set(name, (durationsMs.get(name) ?? 0) + durationMs);
          return trackResult(result);
        };
      },
    });

  return {
    graphics: { ...graphics, Skia: trackMethods(graphics.Skia) },
    getCallCount: (methodName) => callCounts.get(methodName) ?? 0,
    getDurationMs: (methodName) =>
      methodName
        ? (durationsMs.get(methodName) ?? 0)
        : [...durationsMs.values()].reduce((sum, value) => sum + value, 0),
    getLiveObjects: () =>
      [...liveObjects].filter(isSkiaObject).map((item) => item.__typename__),
  };
};
