import type {Engine} from '../bridge/EngineClient';
import type {Bounds} from '../model/geometry';
import {
  getPagesBounds,
  summarizePage,
  type FeatureDecoding,
  type PageSummary,
  type ReplyFile,
} from '../model/protocol/online';
import type {HttpRequest} from './http';

/** Downloads a reply and keeps it where the engine can read it. */
export type PageFetcher = (request: HttpRequest) => Promise<ReplyFile>;

/** Collects the pages of one reading of a WFS layer or a table. */
export class PageReader {
  pages: ReplyFile[] = [];
  featureCount = 0;

  constructor(
    private readonly engine: Engine,
    readonly decoding: FeatureDecoding,
    private readonly fetchPage: PageFetcher,
    private readonly signal?: AbortSignal,
    private readonly onPage?: (reader: PageReader, matchedCount: number | null) => void,
  ) {}

  /** Keeps the page unless it is empty or repeats an earlier one. */
  async read(request: HttpRequest): Promise<PageSummary> {
    const {pages, summary} = await this.fetchNextPage(request);
    if (summary.featureCount > 0 && summary.repeatCount === 0) {
      this.pages = pages;
      this.featureCount += summary.featureCount;
      this.onPage?.(this, summary.matchedCount);
    }
    return summary;
  }

  /** Compares a page with the first and the last one that were kept, and does not keep it. */
  async compare(request: HttpRequest): Promise<PageSummary> {
    return (await this.fetchNextPage(request)).summary;
  }

  getBounds(): Promise<Bounds | null> {
    const {pages, decoding, signal} = this;
    return this.engine.call(getPagesBounds, {pages, decoding}, {signal});
  }

  reset(): void {
    this.pages = [];
    this.featureCount = 0;
  }

  private async fetchNextPage(request: HttpRequest) {
    const {decoding, signal} = this;
    const pages = [...this.pages, await this.fetchPage({...request, signal})];
    return {pages, summary: await this.engine.call(summarizePage, {pages, decoding}, {signal})};
  }
}
