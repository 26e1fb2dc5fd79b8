import {AppError} from '../../../model/errors/AppError';
import {getExtension} from '../common/siblings';
import {defineRasterDriver} from '../rasterCommon/rasterDriver';

/** MapInfo's own grid format has no public description, so it is recognised and explained. */
export const migDriver = defineRasterDriver({
  format: 'MIG',
  identify: name => getExtension(name) === '.mig',
  read({name: fileName}) {
    throw new AppError('migUnsupported', `${fileName} is a MapInfo MIG grid`, {fileName});
  },
});
