import { ErrorBoundary as Boundary } from 'react-error-boundary';

import { FailureScreen } from './failure-screen.jsx';

const Fallback = ({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />;

/** Belongs inside the store's provider, so that the outbox goes on sending while the error screen shows. */
export function ErrorBoundary(props) {
  return <Boundary FallbackComponent={Fallback} {...props} />;
}
