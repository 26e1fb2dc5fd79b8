import type {CoreErrorCode} from '../../model/errors/core';
import type {ErrorTexts} from '../types';

export const messages = {};

export const errors: ErrorTexts<CoreErrorCode> = {
  unexpected: {
    title: 'Something went wrong',
    body: 'Your data is unchanged. Try again. Details: {{detail}}',
  },
  cancelled: {
    title: 'Cancelled',
    body: 'Nothing was changed.',
  },
  engineStopped: {
    title: 'The operation was interrupted',
    body: 'The device may have run out of memory. Your data is unchanged. Try again.',
  },
  fileTooLarge: {
    title: '{{fileName}} is too large',
    body: 'It takes {{sizeMegabytes}} MB, and the limit is {{limitMegabytes}} MB. Split the data or cut out the area you need.',
  },
  fileUnreadable: {
    title: '{{fileName}} can’t be read',
    body: 'The app’s copy of this file is missing or damaged. Add the data again from the original.',
  },
  storageFailed: {
    title: 'Couldn’t save',
    body: 'Check that the device has free space, then try again. What you saved earlier is intact. Details: {{detail}}',
  },
  workspaceDamaged: {
    title: 'This workspace is damaged',
    body: 'Its stored data can’t be read, so it doesn’t open. Other workspaces and your original files are not affected. If you have exported it, import that .mensula file.',
  },
  catalogRebuilt: {
    title: 'The workspace list was restored',
    body: 'It was damaged. Your workspaces are intact, and each is now named after its top layer. Check your connections, scripts and sign catalogues.',
  },
  newerStorageVersion: {
    title: 'Saved by a newer Mensula',
    body: 'Update the app to open this data. It has not been changed.',
  },
  layerNotFound: {
    title: 'The layer was removed',
    body: 'Choose another layer.',
  },
  fieldNotFound: {
    title: '{{layerName}} has no field {{fieldName}}',
    body: 'It may have been renamed or deleted. Choose another field.',
  },
  unsupportedFormat: {
    title: 'No data found in {{fileName}}',
    body: 'Mensula doesn’t know this format. Pick the dataset’s main file with all its companion files, or a ZIP that holds them.',
  },
  unsafeArchive: {
    title: '{{fileName}} can’t be unpacked',
    body: 'Its entry {{memberName}} points outside the archive. Pack the files again.',
  },
  duplicateFileName: {
    title: 'Two files are named {{fileName}}',
    body: 'Open them one after the other.',
  },
  layerDataDamaged: {
    title: '{{layerName}} can’t be read',
    body: 'Its stored data is damaged, or the device is out of space. The other layers keep working. Free some space and reopen the workspace.',
  },
  layerNotEditable: {
    title: '{{layerName}} is still opening',
    body: 'Wait until it is ready, then try again.',
  },
  layerNameTaken: {
    title: 'A layer named {{layerName}} already exists',
    body: 'Choose another name.',
  },
  layerChanged: {
    title: '{{layerName}} was edited meanwhile',
    body: 'Nothing was changed. Run it again on the current data.',
  },
  layerAlreadyEdited: {
    title: '{{layerName}} has been edited',
    body: 'Reading the file again would lose your edits. Add the file as a new layer instead.',
  },
  tooManyFields: {
    title: 'Too many fields',
    body: 'A layer holds at most {{limit}} fields, deleted ones included.',
  },
  signUnsupported: {
    title: '{{fileName}} can’t be used as a sign',
    body: 'Signs are made of plain shapes and solid colours. Convert text, clones and gradients to paths and save it again. Cause: {{detail}}',
  },
  signFilesMissing: {
    title: 'No SVG files in {{fileName}}',
    body: 'Pick SVG files, or a ZIP that holds them.',
  },
  incompatibleCrs: {
    title: '{{layerName}} can’t share this map',
    body: 'Plan coordinates (NonEarth) can’t be matched with places on Earth. Assign a projection, or use a separate workspace.',
  },
};
