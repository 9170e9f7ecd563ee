import type { FakeServices } from '../fakes/createFakeServices';
import { createRandom } from './createRandom';
import { type DoseOutcome, seedMedication, seedPlus } from './seedMedication';

export type DataSetSize = { medicationCount: number; timeCount: number; dayCount: number };

export const HEAVY_DATA_SET: DataSetSize = { medicationCount: 20, timeCount: 4, dayCount: 3650 };

/** Takes 94% of doses within 25 minutes, skips 3% and misses the rest. */
export function createOutcomeGenerator(seed: number): () => DoseOutcome {
  const getRandom = createRandom(seed);
  return () => {
    const value = getRandom();
    if (value < 0.03) {
      return null;
    }
    return value < 0.06 ? 'skipped' : Math.floor(getRandom() * 25);
  };
}

/** Daily medications with `dayCount` days of generated history, on Plus. */
export async function seedDataSet(services: FakeServices, size: DataSetSize, seed = 1) {
  await seedPlus(services);
  const hoursBetweenTimes = Math.floor(16 / size.timeCount);
  for (let index = 0; index < size.medicationCount; index++) {
    const minutes = index % 2 === 0 ? '00' : '30';
    const times = Array.from({ length: size.timeCount }, (_, timeIndex) => {
      const hours = String(7 + timeIndex * hoursBetweenTimes).padStart(2, '0');
      return `${hours}:${minutes}`;
    });
    await seedMedication(services, {
      name: `Medication ${index + 1}`,
      rule: { times, amount: 5 * (index + 1) },
      createdDaysAgo: size.dayCount - 1,
      getOutcome: createOutcomeGenerator(seed * 1000 + index),
    });
  }
}
