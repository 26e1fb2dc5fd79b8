import {arcInfoGridDriver} from './arcInfoGrid/arcInfoGridDriver';
import {asciiGridDriver} from './asciiGrid/asciiGridDriver';
import {bmpDriver} from './bmp/bmpDriver';
import type {FormatDriver} from './driver';
import {ehdrDriver} from './ehdr/ehdrDriver';
import {erdasDriver} from './erdas/erdasDriver';
import {geotiffDriver} from './geotiff/geotiffDriver';
import {jpegDriver} from './jpeg/jpegDriver';
import {jpeg2000Driver} from './jpeg2000/jpeg2000Driver';
import {mbtilesDriver} from './mbtiles/mbtilesDriver';
import {migDriver} from './mig/migDriver';
import {pngDriver} from './png/pngDriver';
import {addRasterTabDriver} from './rasterTab/rasterTabDrivers';
import {surferDriver} from './surfer/surferDriver';
import {usgsDemDriver} from './usgsDem/usgsDemDriver';
import {verticalMapperDriver} from './verticalMapper/verticalMapperDriver';

export const rasterDrivers: FormatDriver[] = addRasterTabDriver(
  [geotiffDriver, pngDriver, jpegDriver, bmpDriver, jpeg2000Driver, erdasDriver, mbtilesDriver],
  [
    asciiGridDriver,
    usgsDemDriver,
    ehdrDriver,
    arcInfoGridDriver,
    verticalMapperDriver,
    surferDriver,
    migDriver,
  ],
);
