import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { FIX_DEADLINE_MS } from '#src/location/take-fix.js';

import { askLocationPermission, openLocationSettings } from './location-permission.js';

const FIX_OPTIONS = {
  // iOS holds a fix back while it tries to reach the accuracy asked for, so 'best' would only be slower.
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // By default the library waits for ever and takes a cached fix of any age.
  timeout: FIX_DEADLINE_MS,
  maximumAge: 10_000,
  distanceFilter: 0,
  // Satellites are enough: Android must neither insist on network location nor cover the editor to ask for it.
  forceRequestLocation: true,
  showLocationDialog: false,
};

const WATCH_OPTIONS = {
  ...FIX_OPTIONS,
  interval: 10_000,
  fastestInterval: 5000,
  // Once iOS pauses the updates of a medic who stands still, it suspends the app, and no alert arrives.
  pauseUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const TIMEOUT = 3;

function reasonFor({ code }) {
  if (code === PERMISSION_DENIED) return 'denied';
  if (code === TIMEOUT) return 'timeout';

  // Android gives this code only with location switched off. iOS gives it when it cannot work out a position.
  return code === POSITION_UNAVAILABLE && Platform.OS === 'android' ? 'disabled' : 'unavailable';
}

const noFix = (code, cause) => Object.assign(new Error(`No location fix: ${code}.`, { cause }), { code });

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  at: Math.round(timestamp),
});

async function requirePermission() {
  const permission = await askLocationPermission();

  if (permission !== 'granted') throw noFix(permission);
}

async function getFix() {
  await requirePermission();

  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      (error) => reject(noFix(reasonFor(error), error)),
      FIX_OPTIONS,
    );
  });
}

async function watch(onFix) {
  let id;
  let retry;

  function stop() {
    clearTimeout(retry);
    Geolocation.clearWatch(id);
  }

  // Begun with location switched off, Android's watch stays dead. On iOS a restart could let the app be suspended.
  function onError() {
    clearTimeout(retry);
    if (Platform.OS === 'android') retry = setTimeout(restart, WATCH_OPTIONS.interval);
  }

  function restart() {
    stop();
    id = Geolocation.watchPosition((position) => onFix(toFix(position)), onError, WATCH_OPTIONS);
  }

  await requirePermission();
  restart();

  return stop;
}

export const phoneLocation = { getFix, watch, openSettings: openLocationSettings };
