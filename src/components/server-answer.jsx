import { ErrorState } from '#src/components/error-state.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { isNoSignal } from '#src/errors/no-signal.js';

/** Draws `children(data)` once the server has answered `query`. An answer that could not be renewed is not shown. */
export function ServerAnswer({ children, query: { currentData, error, isFetching, refetch } }) {
  if (error && !isFetching) return <ErrorState error={error} offline={isNoSignal(error.code)} onRetry={refetch} />;

  return error || !currentData ? <LoadingState /> : children(currentData);
}
