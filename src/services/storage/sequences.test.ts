import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { Database } from './database';
import { readSequence } from './sequences';

function readRecords(recordNumbers) {
  const values = new Map(recordNumbers.map(number => [`record:${number}`, `value${number}`]));
  return readSequence(new Database(new FakeStorage(values)), number => `record:${number}`);
}

it.each([0, 1, 100, 101])('reads a sequence of %i records', async length => {
  const recordNumbers = Array.from({ length }, (_, index) => index + 1);

  expect(await readRecords(recordNumbers)).toHaveLength(length);
});

it('reads the records after a missing one', async () => {
  expect(await readRecords([1, 3])).toEqual(['value1', null, 'value3']);
});
