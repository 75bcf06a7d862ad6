/**
 * Runs `task` now and after each change, until the returned function is called. It waits for the dispatch to finish,
 * because a commit made inside another would take that one's disk failure for its own.
 */
export function followStore(store, task) {
  let isDue = false;
  let isStopped = false;

  async function schedule() {
    if (isDue) return;

    isDue = true;
    await Promise.resolve();
    isDue = false;
    if (!isStopped) task(store.getState());
  }

  const unsubscribe = store.subscribe(schedule);

  schedule();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** For a note to self that a full disk may lose: ringing and sharing must go on without it. */
export function commitIfPossible(workspace, action) {
  try {
    workspace.commit(action);
  } catch (error) {
    if (!error.code) throw error;
  }
}
