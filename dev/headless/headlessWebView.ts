import type {Browser, Page} from 'playwright-core';
import type {WebViewHandle} from '../../src/services/views';
import {launchChromium} from '../node/launchChromium';

export interface HeadlessWebView extends WebViewHandle {
  page: Page;
}

/** Launches Chromium with the file access that the phone's WebViews are given. */
export function launchWebViewBrowser(): Promise<Browser> {
  return launchChromium({args: ['--allow-file-access-from-files']});
}

/** Loads a page with the string bridge of react-native-webview. `onOpen` runs before it loads. */
export async function openHeadlessWebView(
  browser: Browser,
  url: string,
  {onOpen, onMessage}: {onOpen(webView: HeadlessWebView): void; onMessage(message: string): void},
): Promise<HeadlessWebView> {
  const page = await browser.newPage();
  const session = await page.context().newCDPSession(page);
  page.on('pageerror', error => console.error(error));
  session.on('Runtime.bindingCalled', event => onMessage(event.payload));
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', {name: 'postToApp'});
  await page.addInitScript('window.ReactNativeWebView = {postMessage: text => postToApp(text)}');

  function postMessage(message: string): void {
    const expression = `document.dispatchEvent(new MessageEvent('message', {data: ${JSON.stringify(
      message,
    )}}))`;
    // A message to a page that has closed is lost, as on the phone.
    Promise.allSettled([session.send('Runtime.evaluate', {expression})]);
  }

  const webView = {page, postMessage};
  onOpen(webView);
  await page.goto(url);
  return webView;
}
