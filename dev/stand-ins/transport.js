import { getAdapter } from 'axios';

import { withAirplaneMode } from './airplane-mode.js';
import { conditions } from './conditions.js';

export const transport = withAirplaneMode(getAdapter('xhr'), () => conditions.get().airplane);
