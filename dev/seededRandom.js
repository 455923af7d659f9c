const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A MINSTD generator: the same positive integer `seed` yields the same sequence. */
export function createSeededRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
