export function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
