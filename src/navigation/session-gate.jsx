import { Provider } from 'react-redux';

import { ErrorBoundary } from '#src/errors/error-boundary.jsx';
import { SplashScreen } from '#src/screens/auth/splash-screen.jsx';
import { UnreadableScreen } from '#src/screens/auth/unreadable-screen.jsx';
import { useAppSession, WorkspaceContext } from '#src/session/session-context.js';

import { SIGNED_OUT_SCREENS } from './areas.js';
import { ROUTES } from './routes.js';
import { ScreenStack } from './screen-stack.jsx';
import { SignedInStack } from './signed-in-stack.jsx';

export function SessionGate() {
  const { status, workspace } = useAppSession();

  if (status === 'opening') return <SplashScreen />;
  if (status === 'unreadable') return <UnreadableScreen />;

  if (status === 'signedOut') {
    return (
      <ErrorBoundary>
        <ScreenStack openingRoutes={[ROUTES.signIn]} screens={SIGNED_OUT_SCREENS} />
      </ErrorBoundary>
    );
  }

  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <ErrorBoundary>
          <SignedInStack />
        </ErrorBoundary>
      </Provider>
    </WorkspaceContext>
  );
}
