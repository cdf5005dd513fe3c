import type { RootState } from '../rootReducer';
import type { AppDispatch, AppThunk, ThunkExtra } from '../store';

export interface MutationContext extends Pick<ThunkExtra, 'repository' | 'services'> {
  dispatch: AppDispatch;
  getState(): RootState;
}

/**
 * Runs `mutate` in the storage queue, so it sees the result of every earlier mutation. `mutate`
 * validates, awaits its write and only then dispatches; the thunk rejects when any of these fails.
 */
export function enqueueMutation<Result>(
  mutate: (context: MutationContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { database, repository, services, flushPersistence }) =>
    database.enqueue(() => {
      // Stages the current carts, which are then stored atomically with the record. Awaiting the
      // flush would deadlock, because its own write is queued behind this task.
      void flushPersistence();
      return mutate({ dispatch, getState, repository, services });
    });
}

/** Like `enqueueMutation`, and rejects unless the currently open event is loaded when it runs. */
export function enqueueEventMutation<Result>(
  mutate: (context: MutationContext, eventId: string) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState) => {
    const { eventId } = getState().openEvent;
    return dispatch(
      enqueueMutation(context => {
        const { openEvent } = getState();
        if (eventId === null || openEvent.eventId !== eventId || openEvent.status !== 'ready') {
          throw new Error(`The event with eventId ${eventId} is not loaded`);
        }
        return mutate(context, eventId);
      }),
    );
  };
}
