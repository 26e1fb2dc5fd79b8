import {AppError} from '../../model/errors/AppError';
import {getSafeBaseName} from '../../model/safeFileName';
import {
  MAX_SCRIPT_FILE_BYTES,
  SCRIPT_FILE_EXTENSION,
  type Script,
} from '../../model/scripts/script';
import type {PickedFile} from '../../services/documentPicker';
import type {FileSystem} from '../../services/fileSystem';
import {createTemporaryDirectory, withTemporaryDirectory} from '../../storage/temporaryDirectory';
import type {AppContext} from '../context';

type ScriptText = Pick<Script, 'name' | 'code'>;

/** NUL marks a binary file or UTF-16, and U+FFFD bytes that are not UTF-8. */
const NON_TEXT_CHARACTERS = ['\0', '\ufffd'];

function assertScriptSize(fileName: string, size: number): void {
  if (size > MAX_SCRIPT_FILE_BYTES) {
    throw new AppError(
      'scriptFileTooLarge',
      `${fileName} has ${size} bytes, limit=${MAX_SCRIPT_FILE_BYTES}`,
      {
        fileName,
        limit: MAX_SCRIPT_FILE_BYTES,
      },
    );
  }
}

function readScriptFile(files: FileSystem, file: PickedFile): Promise<ScriptText> {
  const fileName = file.name;
  const notText = new AppError('scriptFileNotText', `${fileName} is not UTF-8 text`, {fileName});
  assertScriptSize(fileName, file.size ?? 0);
  return withTemporaryDirectory(files, async directory => {
    const path = `${directory}/script`;
    await files.copyPickedFile(file, path);
    assertScriptSize(fileName, await files.getSize(path));
    // The phone's reader rejects invalid UTF-8.
    const text = await files.readText(path).catch(() => Promise.reject(notText));
    if (NON_TEXT_CHARACTERS.some(character => text.includes(character))) {
      throw notText;
    }
    const code = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
    return {name: fileName.replace(/\.py$/i, '') || fileName, code};
  });
}

/** Reads all the picked files before any is added, so that a bad one adds none. */
export async function pickScriptFiles({services}: AppContext): Promise<ScriptText[]> {
  const pickedFiles = await services.documentPicker.pickFiles({startDirectory: null});
  try {
    return await Promise.all(pickedFiles.map(async file => readScriptFile(services.files, file)));
  } finally {
    await services.documentPicker.releaseFiles(pickedFiles);
  }
}

/** The receiving app may read the file after the sheet closes, so it stays until the next start. */
export async function shareScriptFile({services}: AppContext, {name, code}: Script): Promise<void> {
  const path = `${await createTemporaryDirectory(services.files)}/script${SCRIPT_FILE_EXTENSION}`;
  await services.files.writeText(path, code);
  const fileName = getSafeBaseName(name) + SCRIPT_FILE_EXTENSION;
  await services.share.shareFile({path, fileName, mimeType: 'text/x-python'});
}
