import type {Browser, Page} from 'playwright-core';
import {launchChromium} from '../node/launchChromium';
import type {HeadlessWebView, WebViewListeners} from './WebViewBrowser';

interface ChromiumWebView extends HeadlessWebView {
  page: Page;
}

export interface ChromiumBrowser extends Browser {
  openWebView(url: string, listeners: WebViewListeners): Promise<ChromiumWebView>;
}

/** Launches Chromium with the file access that the phone's WebViews are given. */
export async function launchWebViewBrowser(): Promise<ChromiumBrowser> {
  const browser = await launchChromium({args: ['--allow-file-access-from-files']});
  return Object.assign(browser, {
    openWebView: (url: string, listeners: WebViewListeners) => openWebView(browser, url, listeners),
  });
}

/** Loads a page with the string bridge of react-native-webview. */
async function openWebView(
  browser: Browser,
  url: string,
  {onOpen, onMessage}: WebViewListeners,
): Promise<ChromiumWebView> {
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

  const webView = {
    page,
    postMessage,
    collectGarbage: () => page.requestGC(),
    close: () => page.close(),
  };
  onOpen(webView);
  await page.goto(url);
  return webView;
}
