/** expo-router's testing library adds these matchers and ships no types for them. */
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
    toHavePathnameWithParams(path: string): R;
  }
}
