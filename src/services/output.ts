export interface PdfExporter {
  /** Prints static HTML to `path`, relative to the data directory. */
  printToFile(options: {
    html: string;
    widthPoints: number;
    heightPoints: number;
    path: string;
  }): Promise<{pageCount: number}>;
}

export interface ShareSheet {
  /** Offers the app file at `path` under `fileName`. Resolves when the sheet closes. */
  shareFile(options: {path: string; fileName: string; mimeType: string}): Promise<void>;
}
