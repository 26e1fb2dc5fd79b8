import './libraryMocks';
import {act, createElement, createRef, type ReactElement} from 'react';
import {create, type ReactTestRenderer} from 'react-test-renderer';
import {createNativeServices} from '../../src/native/createNativeServices';
import {FileWebView} from '../../src/native/FileWebView';
import {GoogleBaseMap} from '../../src/native/GoogleBaseMap';
import type {WebViewHandle} from '../../src/services/views';

Object.assign(globalThis, {
  __DEV__: false,
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

const nativeView = {postMessage: jest.fn(), setCamera: jest.fn()};

/** Renders `element` and returns the props that it passes to the library's component. */
async function renderLibraryProps(element: ReactElement) {
  const renderer: ReactTestRenderer = await act(async () =>
    create(element, {createNodeMock: () => nativeView}),
  );
  return renderer.root.find(node => typeof node.type === 'string').props;
}

describe('WebView', () => {
  const props = {
    url: 'file:///documents/engine/index.html',
    onMessage: jest.fn(),
    onTerminate: jest.fn(),
  };
  const renderWebView = () => renderLibraryProps(createElement(FileWebView, props));

  test('may read the whole data directory on iOS', async () => {
    expect((await renderWebView()).allowingReadAccessToURL).toBe('file:///documents/');
  });

  test.each([
    [props.url, true],
    ['about:srcdoc', true],
    ['https://example.com/', false],
  ])('navigation to %s is allowed: %s', async (url, expected) => {
    expect((await renderWebView()).onShouldStartLoadWithRequest({url})).toBe(expected);
  });

  test('passes on the text of a message', async () => {
    (await renderWebView()).onMessage({nativeEvent: {data: 'ready'}});
    expect(props.onMessage).toHaveBeenCalledWith('ready');
  });

  test('posts a message to the page', async () => {
    const ref = createRef<WebViewHandle>();
    await renderLibraryProps(createElement(FileWebView, {...props, ref}));
    ref.current?.postMessage('call');
    expect(nativeView.postMessage).toHaveBeenCalledWith('call');
  });

  test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as termination',
    async eventName => {
      (await renderWebView())[eventName]();
      expect(props.onTerminate).toHaveBeenCalled();
    },
  );
});

describe('base map', () => {
  const camera = {longitude: 38, latitude: 55, zoom: 12.5, heading: 1};

  test('is absent from a build without a key', () => {
    expect(createNativeServices({hasGoogleMapsKey: false}).BaseMap).toBeNull();
  });

  test('is present in a build with a key', () => {
    expect(createNativeServices({hasGoogleMapsKey: true}).BaseMap).toBe(GoogleBaseMap);
  });

  test('receives the camera once it is ready', async () => {
    const {onMapReady} = await renderLibraryProps(
      createElement(GoogleBaseMap, {camera, mapType: 'standard', onLoad: jest.fn()}),
    );
    await act(async () => onMapReady());
    expect(nativeView.setCamera.mock.calls).toEqual([
      [{center: {longitude: 38, latitude: 55}, zoom: 12.5, heading: 1, pitch: 0}],
    ]);
  });
});
