import assert from 'node:assert/strict';
import { FakeStorage } from '../fakes/FakeStorage';
import { TestApp } from '../support/TestApp';
import { assertNoOrphanedKeys, assertStateMatchesModel } from './invariants';
import { projectOpenEvent } from './projection';

/** Launches a second app on a copy of `values`, opens every event, and returns them as a model. */
export async function readStoredModel(values) {
  const app = await TestApp.launch(new FakeStorage(new Map(values)));
  assert.equal(app.state.launch.status, 'ready');
  assertNoOrphanedKeys(app.state, [...app.storage.values.keys()]);

  const model = {};
  const states = [];
  for (const { event } of Object.values(app.state.events)) {
    await app.openEvent(event.id);
    model[event.name] = projectOpenEvent(app.state);
    states.push(app.state);
  }
  states.forEach(state => assertStateMatchesModel(state, model));
  return model;
}
