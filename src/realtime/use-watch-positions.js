import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { selectPositions } from '#src/store/live-slice.js';

/** The open event's `[{ userId, lat, lon, at }]`. They arrive only while the screen is focused. */
export function useWatchPositions() {
  const { realtime } = useWorkspace();
  const eventId = useSelector(selectEventId);

  useFocusEffect(useCallback(() => realtime.watch(eventId), [realtime, eventId]));

  return useSelector(selectPositions);
}
