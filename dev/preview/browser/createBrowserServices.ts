import type {AppServices} from '../../../src/services/AppServices';
import type {DatabaseService} from '../../../src/services/database';
import type {FileSystem} from '../../../src/services/fileSystem';
import {createGazetteer} from '../../../src/storage/gazetteer/createGazetteer';
import {createFakeGeocoder} from '../../geocoder.fake';
import {createSimulatedClipboard} from '../../simulatedDevice';
import type {PreviewSession} from '../protocol';
import {appendBase64OnServer, createProxy} from './createProxy';
import {FrameWebView} from './FrameWebView';
import {createInteractivePicker, createInteractiveShareSheet} from './interactiveDialogs';
import {StandInBaseMap} from './StandInBaseMap';

function createDatabase(): DatabaseService {
  const remote = createProxy('database', ['open', 'execute', 'close']);
  return {
    async open(path) {
      const connectionId = await remote.open(path);
      // Requests can overtake each other, whereas nitro-sqlite runs statements in call order.
      let previousCall: Promise<unknown> = Promise.resolve();
      function enqueueCall<Result>(call: () => Promise<Result>): Promise<Result> {
        const result = previousCall.then(call, call);
        previousCall = result;
        return result;
      }
      return {
        execute: (sql, values) => enqueueCall(() => remote.execute(connectionId, sql, values)),
        close: () => enqueueCall(() => remote.close(connectionId)),
      };
    },
  };
}

function createFileSystem(dataDirectory: string): FileSystem {
  return {
    getAbsolutePath: path => `${dataDirectory}/${path}`,
    getUrl: path =>
      `${window.location.origin}/data/${path.split('/').map(encodeURIComponent).join('/')}`,
    appendBase64: appendBase64OnServer,
    ...createProxy('files', [
      'exists',
      'getSize',
      'listDirectory',
      'makeDirectory',
      'readText',
      'writeText',
      'readBase64',
      'writeBase64',
      'move',
      'copy',
      'remove',
      'copyPickedFile',
      'readEngineAsset',
      'copyEngineAssets',
    ]),
  };
}

/** Stand-ins for the browser. Storage and output go to the Node stand-ins of the dev server. */
export function createBrowserServices(
  session: PreviewSession,
  device: Pick<AppServices, 'network' | 'location' | 'backButton'>,
): AppServices {
  const files = createFileSystem(session.dataDirectory);
  const database = createDatabase();
  const queuedPicker = {
    ...createProxy('documentPicker', ['pickFiles', 'pickDirectory', 'saveFile']),
    releaseFiles: async () => {},
  };

  return {
    ...device,
    database,
    files,
    documentPicker: session.isInteractive ? createInteractivePicker(files) : queuedPicker,
    secrets: createProxy('secrets', ['get', 'set', 'remove']),
    settings: {
      ...createProxy('settings', ['read', 'write']),
      getSystemLocale: () => (session.isInteractive ? navigator.language : session.locale),
    },
    clipboard: createSimulatedClipboard(),
    geocoder: session.isInteractive ? createGazetteer({database, files}) : createFakeGeocoder(),
    pdf: createProxy('pdf', ['printToFile']),
    share: session.isInteractive
      ? createInteractiveShareSheet(files)
      : createProxy('share', ['shareFile']),
    WebView: FrameWebView,
    BaseMap: StandInBaseMap,
  };
}
