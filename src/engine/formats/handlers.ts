import {previewSource} from '../../model/protocol/formats';
import {handle} from '../runtime/EngineContext';
import {createSourcePreview} from './previewSource';

export const formatsHandlers = [
  handle(previewSource, ({source}, context) => createSourcePreview(context, source)),
];
