import { AppRegistry } from 'react-native';

import { createApp } from '#src/app.jsx';

import { signInFromAddress } from './sign-in.js';
import { conditions } from './stand-ins/conditions.js';
import { services } from './stand-ins/services.js';

export async function startPhone() {
  await signInFromAddress(services).catch(console.error);

  // The browser tests have no panel, and set the conditions through this.
  window.phoneConditions = conditions;

  AppRegistry.registerComponent('Staffetta', () => createApp(services));
  AppRegistry.runApplication('Staffetta', { rootTag: document.getElementById('phone') });
}
