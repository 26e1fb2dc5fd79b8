import type {AppDriver} from '../support/AppDriver';

export const LOCAL_GRID = '8, 1001, 7, 38.48333333333, 0, 1, 2250000, -5712900.566';

/** Opens the Projections screen from the list of workspaces. */
export async function openProjections(app: AppDriver): Promise<void> {
  const t = app.getTranslator('shell');
  await app.tap(t('tools.settings.title'));
  await app.tap(t('tools.projections.title'));
}

export async function fillNewProjection(
  app: AppDriver,
  name: string,
  definition: string,
): Promise<void> {
  const t = app.getTranslator('projections');
  await app.tap(t('create.title'));
  await app.type(app.getTranslator('common')('name'), name);
  await app.type(t('details.definition'), definition);
}

/** `action` is a key of the shell's `layers` texts. */
export async function runLayerAction(
  app: AppDriver,
  layerName: string,
  action: 'properties' | 'export',
): Promise<void> {
  await app.tap(app.getTranslator('common')('actionsFor', {name: layerName}));
  await app.tap(app.getTranslator('shell')(`layers.${action}`));
}
