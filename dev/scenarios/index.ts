import { keys } from '../../src/services/storage/keys';
import { createExtremeEvent } from './extremeEvent';
import { createLargeEvent } from './largeEvent';
import { createMapleStreetEvent } from './mapleStreetEvent';
import { createPastEvents } from './pastEvents';
import { Random } from './Random';
import { serializeEvents } from './serializeEvents';

type CreateValues = (random: Random, now: Date) => Map<string, string>;

const SEED = 1;
const TRUNCATED_JSON = '{"id":"';

const createSampleValues: CreateValues = (random, now) =>
  serializeEvents([createMapleStreetEvent(random, now), ...createPastEvents(random, now)]);

/** The sample, with unparsable values for sale 60, for one additional event and for the carts. */
const createDamagedValues: CreateValues = (random, now) => {
  const mapleStreet = createMapleStreetEvent(random, now);
  const builders = [mapleStreet, ...createPastEvents(random, now)];
  return serializeEvents(builders)
    .set(keys.sale(mapleStreet.event.id, 60), TRUNCATED_JSON)
    .set(keys.event(builders.length + 1), TRUNCATED_JSON)
    .set(keys.carts, TRUNCATED_JSON);
};

const SCENARIOS = new Map<string, CreateValues>([
  ['sample', createSampleValues],
  ['large', (random, now) => serializeEvents([createLargeEvent(random, now, 10_000)])],
  ['extremes', (random, now) => serializeEvents([createExtremeEvent(random, now)])],
  ['damaged', createDamagedValues],
]);

/** Returns the stored keys and values of a scenario whose last sales are on the day of `now`. */
export function createScenarioValues(name: string, now: Date): Map<string, string> {
  const createValues = SCENARIOS.get(name);
  if (!createValues) {
    throw new RangeError(
      `name must be one of ${[...SCENARIOS.keys()].join(', ')}, received ${name}`,
    );
  }
  return createValues(new Random(SEED), now);
}
