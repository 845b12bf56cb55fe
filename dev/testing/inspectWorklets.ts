/** What the Babel plugin attaches to a function that it has turned into a worklet. */
interface Worklet {
  __closure: Record<string, unknown>;
  __initData: { code: string; location?: string };
}

/** A worklet on a phone, but a plain function in the Jest mock of react-native-worklets. */
const MOCKED_WORKLET_NAMES = ['scheduleOnRN'];

/** Jest's coverage instrumentation adds one such counter function per file. */
const COVERAGE_COUNTER_PREFIX = 'cov_';

export const isWorklet = (value: unknown): value is Worklet =>
  typeof value === 'function' && '__closure' in value;

const isOwnWorklet = (value: unknown): value is Worklet =>
  isWorklet(value) && !value.__initData.location?.includes('node_modules');

const isCalled = (name: string, code: string): boolean =>
  new RegExp(`\\b${name}\\(`).test(code);

/**
 * Returns the captured names that would throw on the UI thread: a plain function that is called,
 * or a value that was still undefined when the worklet was created. It follows captured worklets.
 */
export const findUnsafeCaptures = (worklet: unknown): string[] => {
  if (!isOwnWorklet(worklet)) return [];
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (name.startsWith(COVERAGE_COUNTER_PREFIX)) return [];
    if (isWorklet(value)) return findUnsafeCaptures(value);
    const isPlainCall =
      isCalled(name, worklet.__initData.code) &&
      !MOCKED_WORKLET_NAMES.includes(name);
    return isPlainCall || value === undefined ? [name] : [];
  });
};
