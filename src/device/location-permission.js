import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

// Precise includes approximate. Whoever chose approximate is not asked again at every patient.
const grantedOnAndroid = () => PermissionsAndroid.check(ACCESS_COARSE_LOCATION);

async function askAndroid() {
  if (await grantedOnAndroid()) return 'granted';

  const answers = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);

  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED) ? 'granted' : 'denied';
}

async function askIos() {
  const answer = await Geolocation.requestAuthorization('whenInUse');

  return answer === 'restricted' ? 'denied' : answer;
}

let openQuestion = null;

/**
 * Resolves 'granted', 'denied' or 'disabled'. Callers share one question: on iOS the library answers only the last
 * caller, and would leave the others waiting for ever.
 */
export function askLocationPermission() {
  openQuestion ??= (Platform.OS === 'android' ? askAndroid() : askIos()).finally(() => {
    openQuestion = null;
  });

  return openQuestion;
}

/** With the permission granted, what is left to mend on Android is the location switch, which has its own page. */
export async function openLocationSettings() {
  if (Platform.OS === 'android' && (await grantedOnAndroid())) {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }

  return Linking.openSettings();
}
