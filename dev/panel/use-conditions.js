import { useSyncExternalStore } from 'react';

import { conditions } from '../stand-ins/conditions.js';

export const useConditions = () => useSyncExternalStore(conditions.subscribe, conditions.get);
