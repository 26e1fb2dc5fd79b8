import {execFile} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {SAMPLE_DATA_DIRECTORY} from '../dev/projectPaths';
import {startLoopbackServer, type LoopbackServer} from '../dev/servers/loopbackServer';

const FEATURE_CAP = 300;
const MAP_FILE_NAME = 'town.map';
const HEADER_END = '\r\n\r\n';

const runProgram = promisify(execFile);

function formatLayer(name: string, epsg: number, type: string, style: string): string {
  return `LAYER
    NAME "${name}" TYPE ${type} STATUS ON DATA "${name}" TEMPLATE "query" TOLERANCE 3
    PROJECTION "init=epsg:${epsg}" END
    METADATA "ows_title" "${name}" "gml_include_items" "all" "wfs_getfeature_formatlist" "geojson" END
    CLASS STYLE ${style} END END
  END`;
}

function formatMapFile(epsg: number): string {
  return `MAP
    NAME "town" PROJECTION "init=epsg:${epsg}" END
    SYMBOL NAME "disc" TYPE ELLIPSE FILLED TRUE POINTS 1 1 END END
    OUTPUTFORMAT
      NAME "geojson" DRIVER "OGR/GEOJSON" MIMETYPE "application/json; subtype=geojson"
      FORMATOPTION "STORAGE=stream" FORMATOPTION "FORM=SIMPLE"
    END
    WEB METADATA
      "ows_title" "Town" "ows_enable_request" "*" "ows_onlineresource" "http://127.0.0.1/"
      "ows_srs" "EPSG:${epsg}" "wfs_maxfeatures" "${FEATURE_CAP}"
    END END
    ${formatLayer('wells', epsg, 'POINT', 'SYMBOL "disc" SIZE 6 COLOR 255 0 0')}
    ${formatLayer('parcels', epsg, 'POLYGON', 'COLOR 0 0 255')}
  END`;
}

/**
 * GDAL reprojects the data beforehand. WFS 1.0 serves only a layer's own system, and MapServer 8.0
 * omits the datum shift (116 m here) when it reprojects to EPSG:28407 in northing-first order.
 */
async function writeMap(directory: string, epsg: number): Promise<void> {
  mkdirSync(directory);
  writeFileSync(path.join(directory, MAP_FILE_NAME), formatMapFile(epsg));
  for (const fileName of ['wells.shp', 'parcels.shp']) {
    const [output, input] = [directory, SAMPLE_DATA_DIRECTORY].map(parent =>
      path.join(parent, fileName),
    );
    await runProgram('ogr2ogr', [
      '-t_srs',
      `EPSG:${epsg}`,
      '-lco',
      'ENCODING=UTF-8',
      output,
      input,
    ]);
  }
}

/** Serves the sample shapefiles at `/<EPSG code>` through the `mapserv` CGI program, on loopback. */
export async function startMapServer(epsgCodes: number[]): Promise<LoopbackServer> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'mensula-mapserver-'));
  const configPath = path.join(directory, 'mapserver.conf');
  writeFileSync(configPath, 'CONFIG END');
  await Promise.all(epsgCodes.map(epsg => writeMap(path.join(directory, String(epsg)), epsg)));
  const server = await startLoopbackServer(async ({url}) => {
    const env = {
      PATH: process.env.PATH,
      MAPSERVER_CONFIG_FILE: configPath,
      MS_MAPFILE: path.join(directory, url.pathname, MAP_FILE_NAME),
      REQUEST_METHOD: 'GET',
      QUERY_STRING: url.search.slice(1),
    };
    const {stdout} = await runProgram('mapserv', {env, encoding: 'buffer', maxBuffer: Infinity});
    const headerLength = stdout.indexOf(HEADER_END);
    const header = stdout.subarray(0, headerLength).toString();
    return {
      status: Number(/^Status: (\d+)/im.exec(header)?.[1] ?? 200),
      type: /^Content-Type: (.*)/im.exec(header)?.[1],
      body: stdout.subarray(headerLength + HEADER_END.length),
    };
  });
  const closeListener = server.close;
  server.close = () => closeListener().then(() => rmSync(directory, {recursive: true}));
  return server;
}
