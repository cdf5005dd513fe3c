import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { Database } from './database';
import { UnreadableRecordError } from './errors';

async function openDatabase() {
  const storage = new FakeStorage();
  const database = new Database(storage);
  await database.open(async () => {});
  storage.calls.length = 0;
  return { storage, database };
}

it('starts a task only after the previous one has settled', async () => {
  const { database } = await openDatabase();
  const log = [];

  await Promise.all([
    database.enqueue(() => new Promise(setImmediate).then(() => log.push('first ended'))),
    database.enqueue(async () => log.push('second started')),
  ]);

  expect(log).toEqual(['first ended', 'second started']);
});

it('runs the task after a failed one', async () => {
  const { database } = await openDatabase();

  await expect(database.enqueue(() => Promise.reject(new Error('failed')))).rejects.toThrow();

  await expect(database.enqueue(async () => 'next')).resolves.toBe('next');
});

it('reads at most 500 keys in one call', async () => {
  const { storage, database } = await openDatabase();

  await database.read(Array.from({ length: 1001 }, (_, index) => `key${index}`));

  expect(storage.calls.map(call => call.keys.length)).toEqual([500, 500, 1]);
});

it.each([
  ['write', database => database.write({ key: 1 })],
  ['remove', database => database.remove(['key'])],
])('refuses to %s after a failed load', async (_method, callMethod) => {
  const database = new Database(new FakeStorage());
  await expect(database.open(() => Promise.reject(new Error('failed')))).rejects.toThrow();

  await expect(callMethod(database)).rejects.toThrow('Writes are blocked');
});

it('stores the format version with the first write only', async () => {
  const { storage, database } = await openDatabase();

  await database.write({ first: 1 });
  await database.write({ second: 2 });

  expect(storage.calls.map(call => call.keys)).toEqual([['formatVersion', 'first'], ['second']]);
});

it('refuses a whole write that includes a protected key', async () => {
  const { storage, database } = await openDatabase();
  database.protect('second');

  await expect(database.write({ first: 1, second: 2 })).rejects.toThrow(UnreadableRecordError);

  expect(storage.values.size).toBe(0);
});

it('keeps a value that is staged during a write for the next write', async () => {
  const { storage, database } = await openDatabase();
  const release = storage.holdCalls('setItems');
  database.stage('carts', 'older');
  const write = database.write({});
  database.stage('carts', 'newer');
  release();
  await write;

  await database.write({});

  expect(storage.values.get('carts')).toBe('newer');
});
