import {copyFile, mkdir, mkdtemp, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {FileSystem} from '../../src/services/fileSystem';
import type {PdfExporter, ShareSheet} from '../../src/services/output';
import {launchChromium} from './launchChromium';
import {resolveInside} from './resolveInside';

const POINTS_PER_INCH = 72;
const PDF_PAGE_PATTERN = /\/Type\s*\/Page\b/g;

/** A file that left the app, through the share sheet or the save dialog. */
export interface ExportedFile {
  fileName: string;
  mimeType: string;
  /** A copy named `fileName`, which outlives the app's own file. */
  absolutePath: string;
}

export interface NodeShareSheet extends ShareSheet {
  sharedFiles: ExportedFile[];
}

export type ExportFile = (options: {
  path: string;
  fileName: string;
  mimeType: string;
}) => Promise<ExportedFile>;

/** Returns the function that copies an app file to a new directory within `outputDirectory`. */
export function createFileExporter(files: FileSystem, outputDirectory: string): ExportFile {
  return async ({path, fileName, mimeType}) => {
    await mkdir(outputDirectory, {recursive: true});
    const absolutePath = resolveInside(await mkdtemp(join(outputDirectory, 'file-')), fileName);
    await copyFile(files.getAbsolutePath(path), absolutePath);
    return {fileName, mimeType, absolutePath};
  };
}

export function createNodeShareSheet(exportFile: ExportFile): NodeShareSheet {
  const sharedFiles: ExportedFile[] = [];
  return {
    sharedFiles,
    async shareFile(options) {
      sharedFiles.push(await exportFile(options));
    },
  };
}

/** Prints with Chromium. Like the phone's exporter, it runs no scripts and loads no files. */
export function createNodePdfExporter(files: FileSystem): PdfExporter {
  return {
    async printToFile({html, widthPoints, heightPoints, path}) {
      const browser = await launchChromium();
      try {
        const page = await browser.newPage({javaScriptEnabled: false, offline: true});
        await page.setContent(html);
        const pdf = await page.pdf({
          width: `${widthPoints / POINTS_PER_INCH}in`,
          height: `${heightPoints / POINTS_PER_INCH}in`,
          printBackground: true,
        });
        await writeFile(files.getAbsolutePath(path), pdf);
        return {pageCount: pdf.toString('latin1').match(PDF_PAGE_PATTERN)?.length ?? 0};
      } finally {
        await browser.close();
      }
    },
  };
}
