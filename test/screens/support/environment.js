import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { runInContext } from 'node:vm';

// Not Date, Promise or the timers, which a test or the preset may replace.
const BUILT_INS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'RegExp',
  'Set',
  'String',
  'Symbol',
  'WeakMap',
];

/** In Jest's sandbox each read of a global is a call into Node. Declared as constants, the same objects cost nothing. */
export default class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
  }
}
