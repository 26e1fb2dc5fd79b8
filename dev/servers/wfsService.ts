import {getParts} from '../../src/engine/geometry/parts';
import type {Position} from '../../src/model/geometry';
import type {ServerReply, ServerRequest} from './loopbackServer';
import {
  findTownFeatures,
  parseBox,
  parseEpsg,
  SERVER_SYSTEMS,
  TOWN_BOUNDS,
  TOWN_LAYERS,
  type TownFeature,
} from './sampleTown';
import {createException} from './wmsService';

export interface WfsOptions {
  /** The most features in one reply. */
  featureCap?: number;
  /** False ignores STARTINDEX, as a server of WFS 1.x may. */
  supportsPaging?: boolean;
}

function formatCrsCode(epsg: number | string, version: string): string {
  return version === '1.0.0' ? `EPSG:${epsg}` : `urn:ogc:def:crs:EPSG::${epsg}`;
}

function formatCapabilities(version: string): string {
  const [west, south, east, north] = TOWN_BOUNDS;
  const types = TOWN_LAYERS.map(({name, title, epsg}) => {
    const otherSystems = Object.keys(SERVER_SYSTEMS)
      .filter(other => Number(other) !== epsg)
      .map(other => `<OtherCRS>${formatCrsCode(other, version)}</OtherCRS>`);
    return `<FeatureType><Name>town:${name}</Name><Title>${title}</Title>
      <DefaultCRS>${formatCrsCode(epsg, version)}</DefaultCRS>${otherSystems.join('')}
      <WGS84BoundingBox><LowerCorner>${west} ${south}</LowerCorner><UpperCorner>${east} ${north}</UpperCorner></WGS84BoundingBox>
    </FeatureType>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?><WFS_Capabilities version="${version}">
    <ServiceIdentification><Title>Sample town</Title></ServiceIdentification>
    <OperationsMetadata><Operation name="GetFeature">
      <Parameter name="outputFormat"><Value>application/json</Value></Parameter>
    </Operation></OperationsMetadata>
    <FeatureTypeList>${types.join('')}</FeatureTypeList></WFS_Capabilities>`;
}

function formatGmlGeometry(
  {geometry}: TownFeature,
  srsName: string,
  isNorthingFirst: boolean,
): string {
  const formatList = (path: Position[]) =>
    `<gml:posList>${path
      .flatMap(([x, y]) => (isNorthingFirst ? [y, x] : [x, y]))
      .join(' ')}</gml:posList>`;
  const formatRing = (ring: Position[], index: number) => {
    const tag = index === 0 ? 'gml:exterior' : 'gml:interior';
    return `<${tag}><gml:LinearRing>${formatList(ring)}</gml:LinearRing></${tag}>`;
  };
  const {points, lines, polygons} = getParts(geometry);
  const members = [
    ...points.map(point => `<gml:Point>${formatList([point])}</gml:Point>`),
    ...lines.map(line => `<gml:LineString>${formatList(line)}</gml:LineString>`),
    ...polygons.map(rings => `<gml:Polygon>${rings.map(formatRing).join('')}</gml:Polygon>`),
  ];
  return `<gml:MultiGeometry srsName="${srsName}"><gml:geometryMembers>${members.join(
    '',
  )}</gml:geometryMembers></gml:MultiGeometry>`;
}

function formatGmlFeature(feature: TownFeature, name: string, geometry: string): string {
  const values = Object.entries(feature.properties).map(
    ([field, value]) =>
      `<${field}>${String(value ?? '')
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')}</${field}>`,
  );
  return `<member><${name} gml:id="${name}.${feature.id}"><geom>${geometry}</geom>${values.join(
    '',
  )}</${name}></member>`;
}

/** WFS 1.0, 1.1 and 2.0. Each has its own axis order and counts, but all share one dialect of GML. */
export async function serveWfs(
  {parameters}: ServerRequest,
  {featureCap = 500, supportsPaging = true}: WfsOptions = {},
): Promise<ServerReply> {
  const version = parameters.VERSION ?? '2.0.0';
  if (parameters.REQUEST === 'GetCapabilities') {
    return {type: 'text/xml', body: formatCapabilities(version)};
  }
  const layer = TOWN_LAYERS.find(
    ({name}) => `town:${name}` === (parameters.TYPENAMES ?? parameters.TYPENAME),
  );
  const epsg = parseEpsg(parameters.SRSNAME);
  if (!layer || !(epsg in SERVER_SYSTEMS)) {
    return createException('The feature type or the CRS is not defined');
  }
  const srsName = formatCrsCode(epsg, version);
  const isNorthingFirst = version !== '1.0.0' && SERVER_SYSTEMS[epsg].isNorthingFirst;
  const matches = await findTownFeatures(
    layer,
    epsg,
    parameters.BBOX ? parseBox(parameters.BBOX, isNorthingFirst) : null,
  );
  const startIndex = supportsPaging ? Number(parameters.STARTINDEX ?? 0) : 0;
  const isHits = parameters.RESULTTYPE === 'hits';
  const count = isHits
    ? 0
    : Math.min(featureCap, Number(parameters.COUNT ?? parameters.MAXFEATURES));
  const page = matches.slice(startIndex, startIndex + count);
  const numberMatched = version === '2.0.0' ? matches.length : undefined;
  if (parameters.OUTPUTFORMAT === 'application/json') {
    const features = page.map(({id, geometry, properties}) => ({
      type: 'Feature',
      id: `${layer.name}.${id}`,
      geometry,
      properties,
    }));
    const crs = {type: 'name', properties: {name: srsName}};
    return {
      type: 'application/json',
      body: JSON.stringify({type: 'FeatureCollection', numberMatched, crs, features}),
    };
  }
  const members = page.map(feature =>
    formatGmlFeature(feature, layer.name, formatGmlGeometry(feature, srsName, isNorthingFirst)),
  );
  const counts = `numberMatched="${numberMatched ?? 'unknown'}" numberOfFeatures="${
    isHits ? matches.length : page.length
  }"`;
  const body = `<?xml version="1.0" encoding="UTF-8"?><FeatureCollection xmlns:gml="http://www.opengis.net/gml" ${counts}>${members.join(
    '',
  )}</FeatureCollection>`;
  return {type: 'text/xml', body};
}
