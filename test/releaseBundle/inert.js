/** A native object that has `known` and answers any other call with a promise that never settles. */
export const inert = (known = {}) =>
  new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name !== 'string' || /^(then$|__)/.test(name)
        ? target[name]
        : () => new Promise(() => {}),
  });
