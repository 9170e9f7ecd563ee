/** A seeded generator of numbers in [0, 1): the Lehmer generator with MINSTD's constants. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(Math.trunc(seed)) * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}
