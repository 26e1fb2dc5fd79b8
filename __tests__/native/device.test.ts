import {asyncStorage, keychain, nativeClipboard, netInfo, reactNative} from './libraryMocks';
import {backButton, clipboard, createNetworkStatus} from '../../src/native/device';
import {secretStore} from '../../src/native/secretStore';
import {settingsStorage} from '../../src/native/settingsStorage';

describe('secret store', () => {
  const options = {service: 'app.mensula.ref'};

  test('stores each secret as its own keychain service', async () => {
    keychain.setGenericPassword.mockResolvedValue(options);
    await secretStore.set('ref', 'secret');
    expect(keychain.setGenericPassword).toHaveBeenCalledWith('mensula', 'secret', options);
  });

  test('rejects when the keychain resolves to false', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);
    await expect(secretStore.set('ref', 'secret')).rejects.toThrow('did not store secret ref');
  });

  test('removes the entry for an empty secret', async () => {
    await secretStore.set('ref', '');
    expect(keychain.resetGenericPassword).toHaveBeenCalledWith(options);
  });

  test('returns null for an absent secret', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);
    expect(await secretStore.get('ref')).toBeNull();
  });
});

describe('network status', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as online %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);
    netInfo.addEventListener.mock.calls[0][0]({isConnected});
    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('turns off the reachability request', () => {
    createNetworkStatus();
    expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });
});

test('settings are one AsyncStorage item', async () => {
  await settingsStorage.write('{}');
  expect(asyncStorage.setItem).toHaveBeenCalledWith('settings', '{}');
});

test('the clipboard receives text', () => {
  clipboard.setText('55.1, 38.75');
  expect(nativeClipboard.setString).toHaveBeenCalledWith('55.1, 38.75');
});

test('unsubscribing from the Back button removes the listener', () => {
  const subscription = {remove: jest.fn()};
  reactNative.BackHandler.addEventListener.mockReturnValue(subscription);
  backButton.subscribe(() => true)();
  expect(subscription.remove).toHaveBeenCalled();
});
