/** Creates a promise that the test resolves, to keep a request or a handler in flight until then. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
