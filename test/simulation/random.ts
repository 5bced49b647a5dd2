import * as fc from 'fast-check';

const SAMPLE_COUNT = 4000;

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const samples = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: SAMPLE_COUNT });
  let sampleIndex = 0;
  const getInteger = (upperBound: number) => samples[sampleIndex++ % SAMPLE_COUNT] % upperBound;
  return {
    getInteger,
    selectElement: <Element>(elements: readonly Element[]) => elements[getInteger(elements.length)],
  };
}
