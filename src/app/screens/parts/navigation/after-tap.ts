/** Lets a tap's press be painted before something slow is built in answer to it. */
export function afterTapIsPainted(): Promise<true> {
  return new Promise((resolve) => setTimeout(() => resolve(true)));
}
