import {AppError} from '../../model/errors/AppError';
import {compileSigns} from '../../model/protocol/signs';
import {createFileSet} from '../import/fileSet';
import type {ByteSource} from '../io/ByteSource';
import {handle} from '../runtime/EngineContext';
import {compileSign} from './compileSign';

export const signsHandlers = [
  handle(compileSigns, ({catalogId, files}, context) => {
    const fileSet = createFileSet(files.map(file => context.openFile(file)));
    const names = fileSet.names.filter(name => /\.svg$/i.test(name));
    if (names.length === 0) {
      const fileName = files.map(file => file.name).join(', ');
      throw new AppError('signFilesMissing', `no SVG file among: ${fileName}`, {fileName});
    }
    return names.map(name => compileSign(fileSet.find(name) as ByteSource, catalogId));
  }),
];
