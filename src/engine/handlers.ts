import {analysisHandlers} from './analysis/handlers';
import {databaseHandlers} from './database/handlers';
import {editingHandlers} from './editing/handlers';
import {exportHandlers} from './export/handlers';
import {formatsHandlers} from './formats/handlers';
import {importHandlers} from './import/handlers';
import {onlineHandlers} from './online/handlers';
import {projectionsHandlers} from './projections/handlers';
import {rasterHandlers} from './raster/handlers';
import {renderHandlers} from './render/handlers';
import {reportsHandlers} from './reports/handlers';
import {signsHandlers} from './signs/handlers';
import {sqlHandlers} from './sql/handlers';
import {tableHandlers} from './table/handlers';
import {thematicHandlers} from './thematic/handlers';
import type {Handler} from './runtime/EngineContext';

export const handlers: Handler[] = [
  ...analysisHandlers,
  ...databaseHandlers,
  ...editingHandlers,
  ...exportHandlers,
  ...formatsHandlers,
  ...importHandlers,
  ...onlineHandlers,
  ...projectionsHandlers,
  ...rasterHandlers,
  ...renderHandlers,
  ...reportsHandlers,
  ...signsHandlers,
  ...sqlHandlers,
  ...tableHandlers,
  ...thematicHandlers,
];
