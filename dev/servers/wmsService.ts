import type {Bounds} from '../../src/model/geometry';
import {drawTown} from './drawTown';
import type {ServerReply, ServerRequest} from './loopbackServer';
import {
  findTownFeatures,
  parseBox,
  parseEpsg,
  SERVER_SYSTEMS,
  TOWN_BOUNDS,
  TOWN_LAYERS,
  type TownLayer,
} from './sampleTown';

type Parameters = ServerRequest['parameters'];

const GROUPS = {
  Nature: ['parks', 'river'],
  Cadastre: ['parcels', 'buildings'],
  Infrastructure: ['streets', 'wells'],
};

export function createException(message: string): ServerReply {
  const body = `<?xml version="1.0"?><ServiceExceptionReport><ServiceException>${message}</ServiceException></ServiceExceptionReport>`;
  return {type: 'text/xml', body};
}

function formatLayer({name, title}: TownLayer): string {
  return `<Layer queryable="1"><Name>${name}</Name><Title>${title}</Title>
    <Style><Name>filled</Name><Title>Filled</Title></Style>
    <Style><Name>outline</Name><Title>Outline</Title></Style></Layer>`;
}

function formatCapabilities(isVersion130: boolean): string {
  const [west, south, east, north] = TOWN_BOUNDS;
  const [root, version, crsTag] = isVersion130
    ? ['WMS_Capabilities', '1.3.0', 'CRS']
    : ['WMT_MS_Capabilities', '1.1.1', 'SRS'];
  const bounds = isVersion130
    ? `<EX_GeographicBoundingBox><westBoundLongitude>${west}</westBoundLongitude><eastBoundLongitude>${east}</eastBoundLongitude>
       <southBoundLatitude>${south}</southBoundLatitude><northBoundLatitude>${north}</northBoundLatitude></EX_GeographicBoundingBox>`
    : `<LatLonBoundingBox minx="${west}" miny="${south}" maxx="${east}" maxy="${north}"/>`;
  const groups = Object.entries(GROUPS).map(([title, names]) => {
    const layers = TOWN_LAYERS.filter(layer => names.includes(layer.name));
    return `<Layer><Title>${title}</Title>${layers.map(formatLayer).join('')}</Layer>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?><${root} version="${version}">
    <Service><Title>Sample town</Title></Service>
    <Capability><Request>
      <GetMap><Format>image/png</Format></GetMap>
      <GetFeatureInfo><Format>application/json</Format></GetFeatureInfo>
    </Request><Layer><Title>Town plan</Title>
      ${Object.keys(SERVER_SYSTEMS)
        .map(epsg => `<${crsTag}>EPSG:${epsg}</${crsTag}>`)
        .join('')}${bounds}
      <Attribution><Title>© Sample town</Title></Attribution>${groups.join('')}
    </Layer></Capability></${root}>`;
}

async function getFeatureInfo(
  layer: TownLayer,
  epsg: number,
  box: Bounds,
  parameters: Parameters,
): Promise<ServerReply> {
  const pixelSize = (box[2] - box[0]) / Number(parameters.WIDTH);
  const x = box[0] + (Number(parameters.I ?? parameters.X) + 0.5) * pixelSize;
  const y = box[3] - (Number(parameters.J ?? parameters.Y) + 0.5) * pixelSize;
  const features = await findTownFeatures(layer, epsg, [
    x - pixelSize,
    y - pixelSize,
    x + pixelSize,
    y + pixelSize,
  ]);
  const content = {
    features: features.map(({properties}) => ({type: 'Feature', geometry: null, properties})),
  };
  return {type: 'application/json', body: JSON.stringify(content)};
}

/** WMS 1.1.1 and 1.3.0 for one layer at a time, in square images. */
export async function serveWms({parameters}: ServerRequest): Promise<ServerReply> {
  const isVersion130 = parameters.VERSION !== '1.1.1';
  if (parameters.REQUEST === 'GetCapabilities') {
    return {type: 'text/xml', body: formatCapabilities(isVersion130)};
  }
  const layer = TOWN_LAYERS.find(({name}) => name === parameters.LAYERS);
  const epsg = parseEpsg(isVersion130 ? parameters.CRS : parameters.SRS);
  if (!layer || !(epsg in SERVER_SYSTEMS)) {
    return createException('The layer or the CRS is not defined');
  }
  const box = parseBox(parameters.BBOX ?? '', isVersion130 && SERVER_SYSTEMS[epsg].isNorthingFirst);
  if (parameters.REQUEST === 'GetFeatureInfo') {
    return getFeatureInfo(layer, epsg, box, parameters);
  }
  const layers = [parameters.STYLES === 'outline' ? {...layer, fill: null} : layer];
  return {
    type: 'image/png',
    body: await drawTown({layers, epsg, box, size: Number(parameters.WIDTH), background: null}),
  };
}
