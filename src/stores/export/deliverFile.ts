import type {AppServices} from '../../services/AppServices';

/** The share sheet, or the system's dialog that saves a file. */
export type Destination = 'share' | 'save';

/** Resolves to false when the user cancels the save dialog. */
export async function deliverFile(
  {share, documentPicker}: AppServices,
  destination: Destination,
  file: {path: string; fileName: string; mimeType: string},
): Promise<boolean> {
  if (destination === 'save') {
    return documentPicker.saveFile({...file, startDirectory: null});
  }
  await share.shareFile(file);
  return true;
}
