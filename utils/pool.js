/**
 * Returns `borrow(work)`, which calls `work` with one of at most `size` things, waiting its turn if
 * all are in use. `make` makes each of them when it is first needed.
 */
export function createPool(size, make = () => null) {
  const idle = [];
  const waiting = [];
  let made = 0;

  function take() {
    if (idle.length > 0) return idle.pop();
    if (made === size) return new Promise((resolve) => waiting.push(resolve));
    const thing = make();
    made++;
    return thing;
  }

  return async (work) => {
    const thing = await take();
    try {
      return await work(thing);
    } finally {
      if (waiting.length > 0) waiting.shift()(thing);
      else idle.push(thing);
    }
  };
}
