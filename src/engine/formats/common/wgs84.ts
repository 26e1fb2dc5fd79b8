import type {CrsDeclaration} from '../../../model/projections/crs';

export const WGS84_DECLARATION: CrsDeclaration = {type: 'epsg', code: 4326};
