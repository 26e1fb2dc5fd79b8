import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type {LocationPermission, LocationService} from '../services/device';
import {preferences} from './settingsStorage';

/** Neither system tells a refusal from a question not yet asked, so the last answer is kept. */
const LAST_ANSWER_KEY = 'locationPermission';
const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
} as const;

/** Android 12 and later need both in one request, and the user may grant only the coarse one. */
function getAndroidPermissions() {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PermissionsAndroid.PERMISSIONS;
  return [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
}

async function requestAccess(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  const answers = await PermissionsAndroid.requestMultiple(getAndroidPermissions());
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED);
}

async function requestPermission(): Promise<LocationPermission> {
  const permission = (await requestAccess()) ? 'granted' : 'denied';
  await preferences.setItem(LAST_ANSWER_KEY, permission);
  return permission;
}

async function getPermission(): Promise<LocationPermission> {
  const wasDenied = (await preferences.getItem(LAST_ANSWER_KEY)) === 'denied';
  if (Platform.OS === 'ios') {
    // iOS answers without a prompt after a refusal, but prompts again after "Allow Once".
    return wasDenied ? requestPermission() : 'undetermined';
  }
  const grants = await Promise.all(
    getAndroidPermissions().map(name => PermissionsAndroid.check(name)),
  );
  if (grants.includes(true)) {
    return 'granted';
  }
  return wasDenied ? 'denied' : 'undetermined';
}

export const locationService: LocationService = {
  getPermission,
  requestPermission,
  watchPosition(onFix, onError) {
    const watchId = Geolocation.watchPosition(
      ({coords: {longitude, latitude, accuracy}, timestamp}) =>
        onFix({longitude, latitude, accuracyMeters: accuracy, timestamp}),
      ({code, message}) => onError(new Error(`Location error ${code}: ${message}`)),
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
