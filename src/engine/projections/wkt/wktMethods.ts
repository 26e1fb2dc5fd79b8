import {WEB_MERCATOR_FLAG} from '../definition';
import type {CrsDefinition, ParameterName} from '../definition';

export type WktDialect = 'ogc' | 'esri';

export interface WktProjection {
  name: string;
  /** Angles in degrees, lengths in meters. */
  parameters: [name: string, value: number][];
}

/** OGC and ESRI names of the methods whose parameters need no conversion. */
const METHOD_NAMES: Record<string, [ogc: string, esri: string]> = {
  aea: ['Albers_Conic_Equal_Area', 'Albers'],
  aeqd: ['Azimuthal_Equidistant', 'Azimuthal_Equidistant'],
  bonne: ['Bonne', 'Bonne'],
  cass: ['Cassini_Soldner', 'Cassini'],
  cea: ['Cylindrical_Equal_Area', 'Cylindrical_Equal_Area'],
  col_urban: ['IGAC_Plano_Cartesiano', 'IGAC_Plano_Cartesiano'],
  eck6: ['Eckert_VI', 'Eckert_VI'],
  eqc: ['Equirectangular', 'Equidistant_Cylindrical'],
  eqdc: ['Equidistant_Conic', 'Equidistant_Conic'],
  eqearth: ['Equal_Earth', 'Equal_Earth'],
  gnom: ['Gnomonic', 'Gnomonic'],
  krovak: ['Krovak', 'Krovak'],
  laea: ['Lambert_Azimuthal_Equal_Area', 'Lambert_Azimuthal_Equal_Area'],
  lcc: ['Lambert_Conformal_Conic_2SP', 'Lambert_Conformal_Conic'],
  merc: ['Mercator_1SP', 'Mercator_1SP'],
  mill: ['Miller_Cylindrical', 'Miller_Cylindrical'],
  moll: ['Mollweide', 'Mollweide'],
  nzmg: ['New_Zealand_Map_Grid', 'New_Zealand_Map_Grid'],
  omerc: ['Hotine_Oblique_Mercator_Azimuth_Center', 'Rectified_Skew_Orthomorphic_Center'],
  ortho: ['Orthographic', 'Orthographic'],
  poly: ['Polyconic', 'Polyconic'],
  robin: ['Robinson', 'Robinson'],
  sinu: ['Sinusoidal', 'Sinusoidal'],
  somerc: ['Hotine_Oblique_Mercator_Azimuth_Center', 'Hotine_Oblique_Mercator_Azimuth_Center'],
  stere: ['Stereographic', 'Stereographic'],
  sterea: ['Oblique_Stereographic', 'Double_Stereographic'],
  tmerc: ['Transverse_Mercator', 'Transverse_Mercator'],
  vandg: ['VanDerGrinten', 'Van_der_Grinten_I'],
};

const PARAMETER_NAMES: Record<ParameterName, string> = {
  lat_0: 'Latitude_Of_Origin',
  lon_0: 'Central_Meridian',
  lonc: 'Longitude_Of_Center',
  lat_1: 'Standard_Parallel_1',
  lat_2: 'Standard_Parallel_2',
  lat_ts: 'Standard_Parallel_1',
  alpha: 'Azimuth',
  gamma: 'Rectified_Grid_Angle',
  k: 'Scale_Factor',
  x_0: 'False_Easting',
  y_0: 'False_Northing',
  h_0: 'Height',
};

export const LENGTH_PARAMETER_NAMES = [
  PARAMETER_NAMES.x_0,
  PARAMETER_NAMES.y_0,
  PARAMETER_NAMES.h_0,
];

/** Methods whose origin the dialect calls a center. */
const CENTERED_METHODS: Record<WktDialect, string[]> = {
  ogc: [
    'aea',
    'aeqd',
    'eqdc',
    'laea',
    'omerc',
    'somerc',
    'krovak',
    'mill',
    'robin',
    'sinu',
    'col_urban',
  ],
  esri: ['omerc', 'somerc', 'krovak', 'gnom', 'ortho', 'col_urban'],
};

const KROVAK_PSEUDO_PARALLEL = 78.5;

/** Returns the WKT 1 method and parameters of a projected definition. */
export function getWktProjection(definition: CrsDefinition, dialect: WktDialect): WktProjection {
  const {method, parameters: values, flags} = definition;
  const isEsri = dialect === 'esri';
  const names = {...PARAMETER_NAMES, ...(isEsri && {gamma: 'XY_Plane_Rotation'})};
  if (CENTERED_METHODS[dialect].includes(method)) {
    Object.assign(names, {lat_0: 'Latitude_Of_Center', lon_0: 'Longitude_Of_Center'});
  }
  const buildMethod = (
    name: string,
    omitted: ParameterName[] = [],
    extra: Record<string, number> = {},
  ): WktProjection => ({
    name,
    parameters: [
      ...(Object.entries(values) as [ParameterName, number][])
        .filter(([key]) => !omitted.includes(key))
        .map(([key, value]): [string, number] => [names[key], value]),
      ...Object.entries(extra),
    ],
  });
  const defaultName = METHOD_NAMES[method][isEsri ? 1 : 0];

  if (flags.includes(WEB_MERCATOR_FLAG) && isEsri) {
    return buildMethod('Mercator_Auxiliary_Sphere', ['k'], {
      Standard_Parallel_1: 0,
      Auxiliary_Sphere_Type: 0,
    });
  }
  if (method === 'merc' && (values.lat_ts !== undefined || (isEsri && values.k === 1))) {
    return buildMethod(isEsri ? 'Mercator' : 'Mercator_2SP', ['k', 'lat_ts'], {
      Standard_Parallel_1: values.lat_ts ?? 0,
    });
  }
  if (method === 'lcc') {
    const isOneParallel = values.lat_1 === values.lat_2 && values.lat_1 === values.lat_0;
    if (isOneParallel) {
      return isEsri
        ? buildMethod(defaultName, ['lat_2'])
        : buildMethod('Lambert_Conformal_Conic_1SP', ['lat_1', 'lat_2']);
    }
    return buildMethod(defaultName, values.k === 1 ? ['k'] : []);
  }
  if (method === 'stere' && values.lat_ts !== undefined) {
    return isEsri
      ? buildMethod(`Stereographic_${values.lat_ts < 0 ? 'South' : 'North'}_Pole`, ['k', 'lat_0'])
      : buildMethod('Polar_Stereographic', ['k', 'lat_0', 'lat_ts'], {
          Latitude_Of_Origin: values.lat_ts,
        });
  }
  if (method === 'stere' && !isEsri && Math.abs(values.lat_0 ?? 0) === 90) {
    return buildMethod('Polar_Stereographic');
  }
  if (method === 'omerc' && flags.includes('no_uoff')) {
    return buildMethod(
      isEsri ? 'Rectified_Skew_Orthomorphic_Natural_Origin' : 'Hotine_Oblique_Mercator',
    );
  }
  if (method === 'somerc') {
    return buildMethod(defaultName, [], {Azimuth: 90, ...(!isEsri && {Rectified_Grid_Angle: 90})});
  }
  if (method === 'krovak') {
    const isSouthOriented = flags.includes('axis=swu');
    const orientation = {
      X_Scale: isSouthOriented ? 1 : -1,
      Y_Scale: 1,
      XY_Plane_Rotation: isSouthOriented ? 0 : 90,
    };
    return buildMethod(defaultName, [], {
      Pseudo_Standard_Parallel_1: KROVAK_PSEUDO_PARALLEL,
      ...(isEsri && orientation),
    });
  }
  return buildMethod(
    flags.includes('axis=wsu') ? 'Transverse_Mercator_South_Orientated' : defaultName,
  );
}
