import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {isSameName} from '../../model/uniqueName';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {useDialogs, useToast} from '../controls';

/** True when the workspace holds the only copy of some of the layer's features. */
function hasOwnFeatures(layer: Layer): boolean {
  return layer.kind === 'vector' && (layer.revision > 0 || layer.source.type === 'derived');
}

/** Changes to one layer, with their dialogs. None of them rejects. */
export function useLayerActions(layer: Layer) {
  const {t} = useTranslation(['shell', 'common']);
  const context = useWorkspaceContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const getWorkspace = () => context.getState(workspaceStore);
  const isNameTaken = (name: string) =>
    getWorkspace().layers.some(other => other.id !== layer.id && isSameName(other.name, name));

  return {
    updateLayer: (patch: Partial<Pick<Layer, 'visible' | 'opacity' | 'scaleRange'>>) =>
      getWorkspace().updateLayer(layer.id, patch).catch(toast.showError),

    renameLayer: () =>
      dialogs.prompt({
        title: t('layers.renameTitle'),
        label: t('common:name'),
        initialValue: layer.name,
        confirmLabel: t('common:save'),
        validate: name => (isNameTaken(name) ? t('layers.nameTaken') : null),
        onSubmit: name => getWorkspace().updateLayer(layer.id, {name}),
      }),

    async removeLayer() {
      const hasThemes = getWorkspace().layers.some(
        other => other.kind === 'thematic' && other.baseLayerId === layer.id,
      );
      const consequence = t(
        hasOwnFeatures(layer) ? 'layers.removeEditedMessage' : 'layers.removeMessage',
      );
      const isConfirmed = await dialogs.confirm({
        title: t('layers.removeTitle', {name: layer.name}),
        message: hasThemes ? `${consequence} ${t('layers.removeThemesMessage')}` : consequence,
        confirmLabel: t('common:remove'),
        destructive: true,
      });
      if (isConfirmed) {
        await getWorkspace().removeLayer(layer.id).catch(toast.showError);
      }
    },
  };
}
