import { isNoSignal } from '#src/errors/no-signal.js';

import { ErrorState } from './error-state.jsx';
import { LoadingState } from './loading-state.jsx';

/** Draws `children(data)` once the server has answered `query`. An answer that could not be renewed is not shown. */
export function ServerAnswer({ children, query: { currentData, error, isFetching, refetch } }) {
  if (error && !isFetching) return <ErrorState error={error} offline={isNoSignal(error.code)} onRetry={refetch} />;

  return error || !currentData ? <LoadingState /> : children(currentData);
}
