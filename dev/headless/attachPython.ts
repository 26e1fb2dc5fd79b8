import {PYTHON_PAGE_NAME} from '../../src/model/scripts/protocol';
import type {AppContext} from '../../src/stores/context';
import {pythonStore} from '../../src/stores/scripts/pythonStore';
import type {HeadlessWebView, WebViewBrowser} from './WebViewBrowser';

/** Does the work of `PythonHost`: keeps a Python page open until the browser closes. */
export async function attachPython(browser: WebViewBrowser, context: AppContext): Promise<void> {
  const store = context.getStore(pythonStore);
  const {client} = store.getState();
  const url = await context.engineClient.getAssetUrl(PYTHON_PAGE_NAME);
  const openPage = () =>
    browser.openWebView(url, {
      onOpen: webView => client.setPage(webView),
      onMessage: message => client.receive(message),
    });
  let current: Promise<HeadlessWebView> = openPage();
  store.subscribe(({pageNumber}, previous) => {
    if (pageNumber !== previous.pageNumber) {
      current = current.then(webView => webView.close()).then(openPage);
      // The browser may close while a page is opening.
      Promise.allSettled([current]);
    }
  });
  await current;
}
