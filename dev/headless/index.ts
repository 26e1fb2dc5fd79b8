export {waitForImports, waitForState} from '../importPickedFiles';
export {importFiles, importGeoJson, listSiblings} from './importFiles';
export {openHeadlessApp, type HeadlessApp} from './openHeadlessApp';
