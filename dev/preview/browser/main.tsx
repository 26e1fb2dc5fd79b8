import type {CanvasKit as CanvasKitApi} from 'canvaskit-wasm';
import {createRoot} from 'react-dom/client';
import App from '../../../App';
import type {AppServices} from '../../../src/services/AppServices';
import type {AppContext} from '../../../src/stores/context';
import {baseMapStore} from '../../../src/stores/online/baseMapStore';
import {
  createSimulatedBackButton,
  createSimulatedLocation,
  createSimulatedNetwork,
} from '../../simulatedDevice';
import {matchPhoneSurfaces} from '../../skia/matchPhoneSurfaces';
import {getAction} from '../defineAction';
import {type DeviceName, DEVICES} from '../devices';
import {cancelClickAfterLongPress} from './cancelClickAfterLongPress';
import {createBrowserServices} from './createBrowserServices';
import {createProxy} from './createProxy';
import {failRequestsWhileOffline} from './failRequestsWhileOffline';
import {matchPhoneDecoding} from './matchPhoneDecoding';
import {pinchOnWheel} from './pinchOnWheel';
import {simulateFontScale} from './simulateFontScale';
import {simulateKeyboard} from './simulateKeyboard';

/** `app.html` loads it before this bundle. */
declare const CanvasKit: CanvasKitApi;

const network = createSimulatedNetwork();
const location = createSimulatedLocation();
const backButton = createSimulatedBackButton();
const query = new URLSearchParams(window.location.search);
const device = DEVICES[(query.get('device') ?? 'phone') as DeviceName];
const keyboard = simulateKeyboard(device.keyboardHeight);
simulateFontScale(device.fontScale);
network.setOnline(!query.has('offline'));
if (query.has('denyLocation')) {
  location.setPermission('denied');
}
failRequestsWhileOffline(network);
pinchOnWheel();
cancelClickAfterLongPress();
matchPhoneSurfaces(CanvasKit);
matchPhoneDecoding();
// Escape stands in for Back. An open Modal takes the key itself, as it takes Back on Android.
// The listener captures, because a focused TextInput stops key events from bubbling.
document.addEventListener(
  'keydown',
  event => {
    if (event.key === 'Escape' && !document.querySelector('dialog, [aria-modal="true"]')) {
      backButton.press();
    }
  },
  {capture: true},
);

const root = createRoot(document.getElementById('root')!);
let mountCount = 0;

function mountApp(services: AppServices): Promise<AppContext> {
  return new Promise(resolve =>
    root.render(<App key={mountCount++} services={services} onContextCreated={resolve} />),
  );
}

async function startApp(): Promise<AppContext> {
  const session = await createProxy('session', ['start']).start();
  const services = createBrowserServices(session, {network, location, backButton});
  const context = await mountApp(services);
  if (!session.isInteractive) {
    // Tests read the map's pixels, so they start on the plain background.
    await context.getState(baseMapStore).update({isEnabled: false});
  }
  return context;
}

const pendingContext = startApp();

window.preview = {
  network,
  location,
  keyboard,
  getContext: () => pendingContext,
  async remountApp() {
    await mountApp((await pendingContext).services);
  },
  runAction: async (name, parameters) => getAction(name).run(await pendingContext, parameters),
};
