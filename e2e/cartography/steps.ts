import path from 'node:path';
import {importQueuedFiles, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {PROJECT_DIRECTORY} from '../../dev/projectPaths';
import type {ThemeType} from '../../src/model/thematicLayer';
import type {AppDriver} from '../support/AppDriver';

/** Goes from the map to an item of a layer's menu. */
export async function openLayerEditor(
  app: AppDriver,
  layerName: string,
  item: 'style' | 'labels' | 'editTheme',
): Promise<void> {
  const t = app.getTranslator('shell');
  if (app.options.device !== 'tablet') {
    await app.tap(t('sections.layers'));
  }
  await app.tap(app.getTranslator('common')('actionsFor', {name: layerName}));
  await app.tap(t(`layers.${item}`));
}

export async function openThemeWizard(app: AppDriver): Promise<void> {
  const t = app.getTranslator('shell');
  if (app.options.device !== 'tablet') {
    await app.tap(t('sections.tools'));
  }
  await app.tap(t('tools.thematic.title'));
}

/** Goes from the map to the wizard's choice of fields, for the topmost layer. */
export async function chooseThemeType(app: AppDriver, type: ThemeType): Promise<void> {
  const next = app.getTranslator('common')('next');
  await openThemeWizard(app);
  await app.tap(next);
  await app.tap(app.getTranslator('shell')(`layers.themes.${type}`));
  await app.tap(next);
}

/** Goes from the choice of fields to the classes and colors. */
export async function chooseFields(app: AppDriver, fieldNames: string[]): Promise<void> {
  for (const fieldName of fieldNames) {
    await app.tap(fieldName);
  }
  await app.waitForIdle();
  await app.tap(app.getTranslator('common')('next'));
}

/** Goes from the classes and colors back to the map. */
export async function applyTheme(app: AppDriver): Promise<void> {
  const t = app.getTranslator('cartography');
  await app.tap(t('thematic.steps.preview'));
  await app.tap(app.getTranslator('common')('apply'));
  await app.waitFor(t('legend.title'));
}

export function queueDataFiles(app: AppDriver, fileNames: string[]): void {
  app.queueFiles(fileNames.map(name => path.join(PROJECT_DIRECTORY, 'e2e/cartography/data', name)));
}

/** Opens the layer `plots`: one square, "Orchard", whose own style is red. */
export async function openRedPlot(app: AppDriver): Promise<void> {
  await app.run(openSampleWorkspace, {datasets: []});
  queueDataFiles(app, ['plots.mif', 'plots.mid']);
  await app.run(importQueuedFiles);
  await app.waitForIdle();
}
