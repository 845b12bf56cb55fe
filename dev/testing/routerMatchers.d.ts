/** expo-router's testing library registers these matchers but ships no types for them. */
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
    toHavePathnameWithParams(pathnameWithParams: string): R;
  }
}
