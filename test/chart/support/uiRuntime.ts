import vm from 'node:vm';

/**
 * A stand-in for a phone's UI runtime: a separate JS context. What the returned
 * function carries there is copied. A worklet is rebuilt from the code that the
 * Babel plugin wrote, and any other function throws when it is called.
 */
export function createUiRuntime() {
  const context = vm.createContext({});
  const inside = code => vm.runInContext(code, context);
  // CanvasKit checks its arguments with `instanceof`.
  Object.setPrototypeOf(inside('Array.prototype'), Array.prototype);
  inside(`
    Array.prototype.toSorted = undefined;
    delete Object.groupBy;
    delete globalThis.Intl;
  `);
  const copies = new WeakMap();

  function copyOf(value) {
    if (value.__typename__) {
      // A Skia object is native, and both runtimes share it.
      return value;
    }
    if (typeof value === 'function') {
      return value.__workletHash
        ? inside(value.__initData.code).bind({
            __closure: carry(value.__closure),
          })
        : () => {
            throw new Error(`${value.name} is not a worklet`);
          };
    }
    if (Array.isArray(value) || ArrayBuffer.isView(value)) {
      return inside(value.constructor.name).from(value, carry);
    }
    if (Object.getPrototypeOf(Object.getPrototypeOf(value)) !== null) {
      throw new Error(`A ${value.constructor.name} cannot be copied`);
    }
    return inside('Object').fromEntries(
      Object.entries(value).map(([key, each]) => [key, carry(each)]),
    );
  }

  function carry(value) {
    if (Object(value) !== value) {
      return value;
    }
    if (!copies.has(value)) {
      copies.set(value, copyOf(value));
    }
    return copies.get(value);
  }

  return carry;
}
