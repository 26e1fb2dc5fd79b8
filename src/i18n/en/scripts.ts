import type {ScriptsErrorCode} from '../../model/errors/scripts';
import type {ErrorTexts} from '../types';

export const messages = {
  title: 'Scripts',
  subtitle: 'Python, offline',
  new: 'New script',
  importFiles: 'Import .py files',
  share: 'Share',
  imported_one: '{{count, number}} script imported',
  imported_other: '{{count, number}} scripts imported',
  empty: {
    title: 'No scripts yet',
    message: 'Automate routine work on your layers with Python.',
  },
  missing: 'This script has been deleted',
  lineCount_one: '{{count, number}} line',
  lineCount_other: '{{count, number}} lines',
  lastRun: {
    ok: 'Succeeded',
    error: 'Failed',
  },
  nameTaken: 'Another script has this name',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'The script cannot be restored.',
  editor: 'Python code',
  placeholder: 'import mensula',
  saved: 'Saved as you type',
  notSaved: 'The last changes are not saved.',
  stop: 'Stop',
  blank: {
    title: 'Empty script',
    name: 'Script',
  },
  templates: 'Templates',
  template: {
    countFeatures: {
      title: 'Count features',
      description: 'Prints each layer with its number of features',
    },
    fieldStatistics: {
      title: 'Field statistics',
      description: 'Range and mean of the top layer’s numeric fields',
    },
    calculateArea: {
      title: 'Calculate areas',
      description: 'Writes each polygon’s hectares into a new field',
    },
    selectLargest: {
      title: 'Select the largest',
      description: 'Selects the ten largest polygons and zooms to them',
    },
    bufferZones: {
      title: 'Buffer zones',
      description: 'Builds zones of 100 and 300 m around the top layer',
    },
    pointGrid: {
      title: 'Grid of points',
      description: 'Covers the top layer with numbered points',
    },
  },
  console: {
    title: 'Console',
    idle: 'Run the script to see what it prints.',
    copy: 'Copy output',
    copied: 'Output copied',
    truncated: 'Earlier output is not shown.',
    noOutput: 'The script printed nothing.',
    goToLine: 'Line {{line}}',
    changesSaved: 'The changes are saved as one undo step.',
    changesDropped: 'Uncommitted changes were discarded. Call mensula.commit() to keep them.',
    emptyTitle: 'No script has run yet',
    openScripts: 'Open scripts',
    runAgain: 'Run again',
    edit: 'Edit script',
  },
  status: {
    starting: 'Starting Python…',
    running: 'Running…',
    saving: 'Saving changes…',
    ok: 'Finished',
    error: 'Failed',
    stopped: 'Stopped',
  },
  reference: {
    title: 'Reference',
    hint: 'A script works on a copy. Call mensula.commit() to keep its changes.',
    owner: {
      mensula: 'Module',
      layer: 'Layer',
      feature: 'Feature',
    },
    note: {
      mensula: 'Start the script with import mensula.',
      layer: 'for feature in layer visits every feature, and len(layer) counts them.',
      feature: 'feature["name"] reads a field, and feature["name"] = value changes it.',
    },
    entry: {
      get_layers: 'The vector layers, topmost first',
      get_layer: 'The layer of this name',
      create_layer: 'A new empty layer; fields is like {"name": str}',
      commit: 'Keeps the changes made so far',
      run_sql: 'Rows of a SELECT, or the count of an UPDATE',
      create_query_layer: 'A new layer of the rows of a SELECT',
      buffer: 'A new layer of buffer zones',
      overlay: 'A new layer by intersect, union, difference or clip',
      dissolve: 'A new layer of shapes merged by a field',
      get_view: 'The centre and scale of the map',
      set_view: 'Moves the map',
      zoom_to: 'Fits the map to a layer or features',
      name: 'The name of the layer',
      fields: 'The type of each field, by name',
      kinds: 'Kinds of shapes: point, line, polygon',
      epsg: 'EPSG code of the projection, or None',
      bounds: 'The extent: min x, min y, max x, max y',
      selection: 'The selected features',
      filter: 'The features that meet an SQL condition',
      get_feature: 'The feature with this id',
      add: 'Adds a feature and returns its id',
      update: 'Changes fields or the shape of a feature',
      delete: 'Deletes one feature or several',
      select: 'Replaces the selection of the layer',
      add_field: 'Adds a field of type str, int, float, bool or "date"',
      id: 'The permanent number of the feature',
      properties: 'The field values by name',
      geometry: 'The shape as GeoJSON; it can be assigned',
    },
  },
};

export const errors: ErrorTexts<ScriptsErrorCode> = {
  scriptTimeout: {
    title: 'The script was stopped after {{seconds}} s',
    body: 'Check it for an endless loop, or do the work with one SQL statement.',
  },
  scriptOutOfMemory: {
    title: 'The script ran out of memory',
    body: 'It may use {{megabytes}} MB. Keep fewer values at a time.',
  },
  pythonStopped: {
    title: 'Python stopped unexpectedly',
    body: 'Run the script again. Details: {{detail}}',
  },
  scriptWorkspaceClosed: {
    title: 'The changes of “{{name}}” were not saved',
    body: 'Its workspace was closed while it was running. Open the workspace and run the script again.',
  },
  scriptChangesRefused: {
    title: 'The script’s changes were refused',
    body: 'They were not made through the mensula module.',
  },
  scriptChangesTooLarge: {
    title: 'The script changes too much at once',
    body: 'One run may change {{megabytes}} MB. Split the work between runs.',
  },
  scriptFileTooLarge: {
    title: '{{fileName}} is too large',
    body: 'A script may have {{limit, fileSize}} at most.',
  },
  scriptFileNotText: {
    title: '{{fileName}} is not a Python script',
    body: 'Pick a .py file that is saved as UTF-8 text.',
  },
  scriptFeatureNotFound: {
    title: '“{{name}}” has no feature {{featureId}}',
    body: 'It has been deleted, or the id is of another layer.',
  },
  scriptInvalidGeometry: {
    title: 'This is not a GeoJSON geometry',
    body: 'Give its "type" and "coordinates". Details: {{detail}}',
  },
};
