/** Compares JSON-like values. Property order does not matter. */
export const isDeepEqual = (first: unknown, second: unknown): boolean => {
  if (
    typeof first !== 'object' ||
    typeof second !== 'object' ||
    !first ||
    !second
  ) {
    return first === second;
  }
  const entries = Object.entries(first);
  return (
    entries.length === Object.keys(second).length &&
    entries.every(([key, value]) =>
      isDeepEqual(value, Reflect.get(second, key)),
    )
  );
};
