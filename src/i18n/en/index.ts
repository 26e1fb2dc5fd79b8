import * as analysis from './analysis';
import * as cartography from './cartography';
import * as common from './common';
import * as core from './core';
import * as editing from './editing';
import * as dataExport from './export';
import * as formats from './formats';
import * as map from './map';
import * as online from './online';
import * as projections from './projections';
import * as raster from './raster';
import * as reports from './reports';
import * as scripts from './scripts';
import * as shell from './shell';
import * as sql from './sql';
import * as table from './table';

export const messages = {
  analysis: analysis.messages,
  cartography: cartography.messages,
  common: common.messages,
  core: core.messages,
  editing: editing.messages,
  export: dataExport.messages,
  formats: formats.messages,
  map: map.messages,
  online: online.messages,
  projections: projections.messages,
  raster: raster.messages,
  reports: reports.messages,
  scripts: scripts.messages,
  shell: shell.messages,
  sql: sql.messages,
  table: table.messages,
};

export const errors = {
  ...analysis.errors,
  ...cartography.errors,
  ...core.errors,
  ...editing.errors,
  ...dataExport.errors,
  ...formats.errors,
  ...map.errors,
  ...online.errors,
  ...projections.errors,
  ...raster.errors,
  ...reports.errors,
  ...scripts.errors,
  ...shell.errors,
  ...sql.errors,
  ...table.errors,
};
