/** Lets a tap's press be painted before its screen is built. docs/speed.md has the gain. */
export function afterTapIsPainted(): Promise<true> {
  return new Promise((resolve) => setTimeout(() => resolve(true)));
}
