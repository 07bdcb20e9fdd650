/** Lets touches and frames run. A timer is needed: `setImmediate` is a microtask in React Native. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
