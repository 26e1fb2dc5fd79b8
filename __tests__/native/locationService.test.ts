import {asyncStorage, geolocation, reactNative} from './libraryMocks';
import {locationService} from '../../src/native/locationService';

const {PermissionsAndroid, Platform} = reactNative;

test('Android grants access when only the coarse permission is given', async () => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({fine: 'denied', coarse: 'granted'});
  expect(await locationService.requestPermission()).toBe('granted');
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
});

test('a refusal is remembered', async () => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({fine: 'denied', coarse: 'denied'});
  await locationService.requestPermission();
  expect(asyncStorage.setItem).toHaveBeenCalledWith('locationPermission', 'denied');
});

test.each([
  {isGranted: false, lastAnswer: null, expected: 'undetermined'},
  {isGranted: false, lastAnswer: 'denied', expected: 'denied'},
  {isGranted: true, lastAnswer: 'denied', expected: 'granted'},
])('Android reports the permission for %j', async ({isGranted, lastAnswer, expected}) => {
  PermissionsAndroid.check.mockResolvedValue(isGranted);
  asyncStorage.getItem.mockResolvedValue(lastAnswer);
  expect(await locationService.getPermission()).toBe(expected);
});

test('iOS does not prompt when the permission is only read', async () => {
  Platform.OS = 'ios';
  expect(await locationService.getPermission()).toBe('undetermined');
  expect(geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test('iOS notices a permission given in Settings after a refusal', async () => {
  Platform.OS = 'ios';
  asyncStorage.getItem.mockResolvedValue('denied');
  geolocation.requestAuthorization.mockResolvedValue('granted');
  expect(await locationService.getPermission()).toBe('granted');
});

test('a position becomes a fix', () => {
  const onFix = jest.fn();
  locationService.watchPosition(onFix, jest.fn());
  geolocation.watchPosition.mock.calls[0][0]({
    coords: {longitude: 38, latitude: 55, accuracy: 4},
    timestamp: 9,
  });
  expect(onFix).toHaveBeenCalledWith({
    longitude: 38,
    latitude: 55,
    accuracyMeters: 4,
    timestamp: 9,
  });
});

test('stopping clears the watch', () => {
  geolocation.watchPosition.mockReturnValue(3);
  locationService.watchPosition(jest.fn(), jest.fn())();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(3);
});
