import { createContext, use, useSyncExternalStore } from 'react';

export const SessionContext = createContext(null);
export const WorkspaceContext = createContext(null);

/** The session's state and its actions. */
export function useAppSession() {
  const session = use(SessionContext);

  return { ...session, ...useSyncExternalStore(session.subscribe, session.getState) };
}

export const useWorkspace = () => use(WorkspaceContext);
