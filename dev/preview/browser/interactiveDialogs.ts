import type {DocumentPicker, PickedFile} from '../../../src/services/documentPicker';
import type {FileSystem} from '../../../src/services/fileSystem';
import type {ShareSheet} from '../../../src/services/output';
import {createProxy} from './createProxy';

const {listSampleFiles} = createProxy('session', ['listSampleFiles']);

function cloneTemplate<Root extends Element>(id: string): Root {
  const template = document.getElementById(id) as HTMLTemplateElement;
  return template.content.firstElementChild!.cloneNode(true) as Root;
}

async function uploadFile(file: File): Promise<PickedFile> {
  const response = await fetch(`/upload/${encodeURIComponent(file.name)}`, {
    method: 'POST',
    body: file,
  });
  return response.json();
}

function getStem(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('.'));
}

/** Adds one row for each dataset; its checkbox selects all the files that share its name. */
function addDatasetRows(dialog: HTMLDialogElement, sampleFiles: PickedFile[]): void {
  for (const stem of new Set(sampleFiles.map(file => getStem(file.name)))) {
    const row = cloneTemplate<HTMLLabelElement>('picker-row');
    row.querySelector('input')!.value = stem;
    row.querySelector('b')!.textContent = stem;
    row.querySelector('small')!.textContent = sampleFiles
      .filter(file => getStem(file.name) === stem)
      .map(file => file.name.slice(stem.length))
      .join(' ');
    dialog.querySelector('section')!.append(row);
  }
}

async function pickFiles(): Promise<PickedFile[]> {
  const sampleFiles = await listSampleFiles();
  const dialog = cloneTemplate<HTMLDialogElement>('picker');
  const diskInput = dialog.querySelector<HTMLInputElement>('input[type=file]')!;
  addDatasetRows(dialog, sampleFiles);
  diskInput.addEventListener('change', () => dialog.close('disk'));
  document.body.append(dialog);
  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  dialog.remove();

  if (dialog.returnValue === 'disk') {
    return Promise.all([...(diskInput.files ?? [])].map(uploadFile));
  }
  const stems = new FormData(dialog.querySelector('form')!).getAll('dataset');
  return dialog.returnValue === 'open'
    ? sampleFiles.filter(file => stems.includes(getStem(file.name)))
    : [];
}

/** Reads the file first, since the app may delete it as soon as the call resolves. */
async function downloadFile(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await (await fetch(url)).blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Offers the sample data and files from disk. Saving downloads the file. */
export function createInteractivePicker(files: FileSystem): DocumentPicker {
  return {
    pickFiles,
    releaseFiles: async () => {},
    pickDirectory: async () => ({uri: 'preview://sample-data', name: 'sample-data'}),
    async saveFile({path, fileName}) {
      await downloadFile(files.getUrl(path), fileName);
      return true;
    },
  };
}

export function createInteractiveShareSheet(files: FileSystem): ShareSheet {
  return {shareFile: ({path, fileName}) => downloadFile(files.getUrl(path), fileName)};
}
