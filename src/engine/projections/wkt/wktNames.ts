import type {ParameterName} from '../definition';

/** OGC, ESRI and EPSG method names, in the form of `normalizeName`, by PROJ method. */
const METHOD_NAMES: Record<string, string[]> = {
  aea: ['albers', 'albersconicequalarea', 'albersequalarea'],
  aeqd: ['azimuthalequidistant', 'modifiedazimuthalequidistant'],
  bonne: ['bonne'],
  cass: ['cassini', 'cassinisoldner'],
  cea: ['cylindricalequalarea', 'lambertcylindricalequalarea', 'behrmann'],
  col_urban: ['colombiaurban', 'igacplanocartesiano'],
  eck6: ['eckertvi'],
  eqc: ['equirectangular', 'equidistantcylindrical', 'platecarree'],
  eqdc: ['equidistantconic'],
  eqearth: ['equalearth'],
  gnom: ['gnomonic'],
  krovak: ['krovak', 'krovaknorthorientated'],
  laea: ['lambertazimuthalequalarea'],
  lcc: [
    'lambertconformalconic',
    'lambertconformalconic1sp',
    'lambertconformalconic2sp',
    'lambertconicconformal1sp',
    'lambertconicconformal2sp',
  ],
  merc: [
    'mercator',
    'mercator1sp',
    'mercator2sp',
    'mercatorvarianta',
    'mercatorvariantb',
    'mercatorauxiliarysphere',
    'popularvisualisationpseudomercator',
  ],
  mill: ['millercylindrical'],
  moll: ['mollweide'],
  nzmg: ['newzealandmapgrid'],
  omerc: [
    'hotineobliquemercator',
    'hotineobliquemercatorvarianta',
    'hotineobliquemercatorvariantb',
    'hotineobliquemercatorazimuthcenter',
    'hotineobliquemercatorazimuthnaturalorigin',
    'obliquemercator',
    'rectifiedskeworthomorphicnaturalorigin',
    'rectifiedskeworthomorphiccenter',
  ],
  ortho: ['orthographic'],
  poly: ['polyconic', 'americanpolyconic'],
  robin: ['robinson'],
  sinu: ['sinusoidal'],
  somerc: ['swissobliquecylindrical'],
  stere: [
    'stereographic',
    'polarstereographic',
    'polarstereographicvarianta',
    'polarstereographicvariantb',
    'stereographicnorthpole',
    'stereographicsouthpole',
  ],
  sterea: ['obliquestereographic', 'doublestereographic'],
  tmerc: ['transversemercator', 'gausskruger', 'transversemercatorsouthorientated'],
  vandg: ['vandergrinten', 'vandergrinteni'],
};

const PARAMETER_NAMES: Partial<Record<ParameterName, string[]>> = {
  lat_0: [
    'latitudeoforigin',
    'latitudeofcenter',
    'centralparallel',
    'latitudeofnaturalorigin',
    'latitudeoffalseorigin',
    'latitudeofprojectioncentre',
  ],
  lon_0: [
    'centralmeridian',
    'longitudeofcenter',
    'longitudeoforigin',
    'longitudeofnaturalorigin',
    'longitudeoffalseorigin',
    'longitudeofprojectioncentre',
    'straightverticallongitudefrompole',
  ],
  lat_1: ['standardparallel1', 'latitudeof1ststandardparallel', 'latitudeofstandardparallel'],
  lat_2: ['standardparallel2', 'latitudeof2ndstandardparallel'],
  k: [
    'scalefactor',
    'scalefactoratnaturalorigin',
    'scalefactoroninitialline',
    'scalefactoratprojectioncentre',
    'scalefactoronpseudostandardparallel',
  ],
  x_0: ['falseeasting', 'eastingatfalseorigin', 'eastingatprojectioncentre'],
  y_0: ['falsenorthing', 'northingatfalseorigin', 'northingatprojectioncentre'],
  alpha: ['azimuth', 'azimuthofinitialline', 'azimuthatprojectioncentre', 'colatitudeofconeaxis'],
  gamma: ['rectifiedgridangle', 'anglefromrectifiedtoskewgrid', 'xyplanerotation'],
  h_0: ['height', 'projectionplaneoriginheight'],
};

/** Parameters that have one value in practice, which their method already implies. */
export const IMPLIED_PARAMETER_NAMES = [
  'auxiliaryspheretype',
  'pseudostandardparallel1',
  'latitudeofpseudostandardparallel',
  'xscale',
  'yscale',
  'semimajor',
  'semiminor',
];

export function findMethod(normalizedName: string): string | undefined {
  return Object.keys(METHOD_NAMES).find(method => METHOD_NAMES[method].includes(normalizedName));
}

export function findParameter(normalizedName: string): ParameterName | undefined {
  const names = Object.keys(PARAMETER_NAMES) as ParameterName[];
  return names.find(name => PARAMETER_NAMES[name]?.includes(normalizedName));
}
