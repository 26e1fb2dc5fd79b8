import type {GeometryKind} from '../../../model/geometry';

export const GEOMETRY_KINDS: GeometryKind[] = ['point', 'line', 'polygon'];
