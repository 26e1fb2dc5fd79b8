import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ENGINE_BUILD_DIRECTORY} from '../../scripts/engineBuildDirectory';
import type {AppServices} from '../../src/services/AppServices';
import type {AppContext, WorkspaceContext} from '../../src/stores/context';
import {createAppContext} from '../../src/stores/context/createAppContext';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {createNodeServices, type NodeServices} from '../node/createNodeServices';
import {launchWebViewBrowser, type ChromiumBrowser} from './headlessWebView';
import type {WebViewBrowser} from './WebViewBrowser';

type WebViewOf<Browser extends WebViewBrowser> = Awaited<ReturnType<Browser['openWebView']>>;

interface HeadlessOptions {
  /** Kept when the app closes. The default is a temporary directory. */
  dataDirectory?: string;
  /** Lets a test replace or wrap services before the app sees them. */
  prepareServices?(services: NodeServices): void;
}

/** The app's real stores, on Node stand-ins, with the built engine page in a browser. */
export class HeadlessApp<Browser extends WebViewBrowser = ChromiumBrowser> {
  context!: AppContext;
  services!: NodeServices;
  enginePage!: WebViewOf<Browser>;
  readonly dataDirectory: string;
  private pageReplacement = Promise.resolve();
  private readonly temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-'));

  constructor(readonly browser: Browser, private readonly options: HeadlessOptions) {
    this.dataDirectory = options.dataDirectory ?? path.join(this.temporaryDirectory, 'data');
  }

  async start(): Promise<void> {
    this.services = createNodeServices(this.dataDirectory, {
      engineDirectory: ENGINE_BUILD_DIRECTORY,
    });
    Object.assign(this.services.files, {isLoadedByWebKit: this.browser.isWebKit});
    this.options.prepareServices?.(this.services);
    const services: AppServices = {...this.services, WebView: () => null, BaseMap: null};
    this.context = createAppContext(services);
    this.context.engineClient.setPageReplacer(() => {
      this.pageReplacement = this.enginePage.close().then(() => this.loadEnginePage());
    });
    await Promise.all([this.loadEnginePage(), this.context.getState(workspaceListStore).load()]);
  }

  /** Creates a workspace and opens it. */
  async createWorkspace(name = 'Workspace'): Promise<WorkspaceContext> {
    const list = this.context.getState(workspaceListStore);
    return list.open(await list.create(name));
  }

  /** Starts the app again on the same data, and reopens the workspace `workspaceId`. */
  async restart(workspaceId: string): Promise<WorkspaceContext> {
    await this.stop();
    await this.start();
    return this.context.getState(workspaceListStore).open(workspaceId);
  }

  /** Ends the engine page as the system may, and loads it again as the app would. */
  async killEngine(): Promise<void> {
    await this.enginePage.close();
    this.context.engineClient.handlePageFailure();
    await this.loadEnginePage();
  }

  async close(): Promise<void> {
    await this.stop();
    await this.browser.close();
    rmSync(this.temporaryDirectory, {recursive: true, force: true});
  }

  async stop(): Promise<void> {
    await this.context.getState(workspaceListStore).close();
    this.context.engineClient.setWorkspace(null);
    await this.context.catalog.close();
    await this.pageReplacement;
    await this.enginePage.close();
  }

  private async loadEnginePage(): Promise<void> {
    const {engineClient} = this.context;
    this.enginePage = (await this.browser.openWebView(
      await engineClient.getAssetUrl('index.html'),
      {
        onOpen: webView => engineClient.setPage(webView),
        onMessage: message => engineClient.receive(message),
      },
    )) as WebViewOf<Browser>;
  }
}

/** Requires a built engine: Jest's global set-up builds it, and tools call `buildEngine` first. */
export async function openHeadlessApp(options: HeadlessOptions = {}): Promise<HeadlessApp> {
  if (!existsSync(ENGINE_BUILD_DIRECTORY)) {
    throw new Error(`the engine is not built: directory=${ENGINE_BUILD_DIRECTORY}`);
  }
  const app = new HeadlessApp(await launchWebViewBrowser(), options);
  await app.start();
  return app;
}
