import {PYTHON_PAGE_NAME} from '../../src/model/scripts/protocol';
import type {AppContext} from '../../src/stores/context';
import {pythonStore} from '../../src/stores/scripts/pythonStore';
import {openHeadlessWebView, type HeadlessWebView} from './headlessWebView';
import type {Browser} from 'playwright-core';

/** Does the work of `PythonHost`: keeps a Python page open until the browser closes. */
export async function attachPython(browser: Browser, context: AppContext): Promise<void> {
  const store = context.getStore(pythonStore);
  const {client} = store.getState();
  const url = await context.engineClient.getAssetUrl(PYTHON_PAGE_NAME);
  const openPage = () =>
    openHeadlessWebView(browser, url, {
      onOpen: webView => client.setPage(webView),
      onMessage: message => client.receive(message),
    });
  let current: Promise<HeadlessWebView> = openPage();
  store.subscribe(({pageNumber}, previous) => {
    if (pageNumber !== previous.pageNumber) {
      current = current.then(({page}) => page.close()).then(openPage);
      // The browser may close while a page is opening.
      Promise.allSettled([current]);
    }
  });
  await current;
}
