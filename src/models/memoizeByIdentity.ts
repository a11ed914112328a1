// Caches a function's result for as long as its argument exists.

/** The argument must be replaced on change, never mutated. */
export function memoizeByIdentity<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
