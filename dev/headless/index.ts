export {waitForImports, waitForState} from '../importPickedFiles';
export {clearWorkspace} from './clearWorkspace';
export {importFiles, importGeoJson, listSiblings} from './importFiles';
export {openHeadlessApp, type HeadlessApp} from './openHeadlessApp';
