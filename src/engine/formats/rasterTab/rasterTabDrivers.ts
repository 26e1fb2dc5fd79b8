import {AppError} from '../../../model/errors/AppError';
import {fitFileControlPoints} from '../../../model/raster/controlPoints';
import {createDamagedError} from '../common/errors';
import {getBaseName, getFileName} from '../common/siblings';
import type {FileSet, FormatDriver, LayerReader} from '../driver';
import {isUsableTransform} from '../rasterCommon/rasterDriver';
import {readRasterTable} from './rasterTable';

const registeredImagesByFileSet = new WeakMap<FileSet, Set<string>>();

function isRegisteredImage(name: string, files: FileSet): boolean {
  let imageNames = registeredImagesByFileSet.get(files);
  if (!imageNames) {
    imageNames = new Set(
      files.names.flatMap(
        tableName => readRasterTable(tableName, files)?.imageName?.toLowerCase() ?? [],
      ),
    );
    registeredImagesByFileSet.set(files, imageNames);
  }
  return imageNames.has(name.toLowerCase());
}

async function openRegisteredImage(
  name: string,
  files: FileSet,
  imageDrivers: FormatDriver[],
): Promise<LayerReader[]> {
  const fileName = getFileName(name);
  const table = readRasterTable(name, files);
  if (!table?.imageFileName) {
    throw createDamagedError(fileName, 'the table names no image');
  }
  const {imageName, imageFileName, controlPoints, coordSys} = table;
  const parameters = {fileName, imageName: imageFileName};
  if (!imageName) {
    throw new AppError(
      'rasterImageMissing',
      `${name} refers to absent ${imageFileName}`,
      parameters,
    );
  }
  const driver = imageDrivers.find(candidate => candidate.identify(imageName, files));
  if (!driver) {
    throw new AppError('rasterImageUnsupported', `No driver reads ${imageName}`, parameters);
  }
  const [image] = await driver.open(imageName, files, {});
  if (image.kind === 'vector') {
    return [image];
  }
  const transform = fitFileControlPoints(controlPoints);
  return [
    {
      ...image,
      name: getBaseName(name),
      geoTransform:
        transform && isUsableTransform(transform, image) ? transform : image.geoTransform,
      crs: coordSys ? {type: 'mapInfo', coordSys} : image.crs,
      missingCrsFile: undefined,
    },
  ];
}

/**
 * Adds the driver of MapInfo raster tables, so that a table and its file are one dataset.
 * An image is opened through its table. A grid has its own georeferencing, which takes priority.
 */
export function addRasterTabDriver(
  imageDrivers: FormatDriver[],
  gridDrivers: FormatDriver[],
): FormatDriver[] {
  const tabDriver: FormatDriver = {
    format: 'Raster TAB',
    identify(name, files) {
      const table = readRasterTable(name, files);
      const imageName = table?.imageName;
      return (
        table !== null &&
        !(imageName && gridDrivers.some(driver => driver.identify(imageName, files)))
      );
    },
    open: (name, files) => openRegisteredImage(name, files, imageDrivers),
  };
  const unregisteredImageDrivers = imageDrivers.map(driver => ({
    ...driver,
    identify: (name: string, files: FileSet) =>
      driver.identify(name, files) && !isRegisteredImage(name, files),
  }));
  return [tabDriver, ...unregisteredImageDrivers, ...gridDrivers];
}
