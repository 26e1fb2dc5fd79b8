import {useTranslation} from 'react-i18next';
import type {SignCatalog} from '../../../model/symbols';
import {getUniqueName} from '../../../model/uniqueName';
import {useAppContext} from '../../../stores/context/useStore';
import {signStore} from '../../../stores/map/signStore';
import {useAsyncAction, useDialogs, useToast} from '../../controls';

/** Imports and removes the user's catalogs. `showCatalog` gets the one to show next, or null for all. */
export function useCatalogActions(showCatalog: (catalogId: string | null) => void) {
  const {t} = useTranslation(['cartography', 'common']);
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();

  const importCatalog = useAsyncAction(async () => {
    const store = context.getState(signStore);
    const takenNames = store.catalogs.map(catalog => catalog.name.en);
    const name = await dialogs.prompt({
      title: t('signs.import'),
      message: t('signs.importMessage'),
      label: t('signs.catalogName'),
      initialValue: getUniqueName(t('signs.defaultCatalogName'), takenNames),
      confirmLabel: t('signs.chooseFiles'),
    });
    if (name === null) {
      return;
    }
    const files = await context.services.documentPicker.pickFiles({startDirectory: null});
    if (files.length > 0) {
      const catalog = await store.importCatalog(getUniqueName(name, takenNames), files);
      showCatalog(catalog.id);
      toast.show({message: t('signs.imported', {count: catalog.signs.length})});
    }
  });

  async function removeCatalog({id, name}: SignCatalog): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('signs.removeTitle', {name: name.en}),
      message: t('signs.removeMessage'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (isConfirmed) {
      showCatalog(null);
      await context.getState(signStore).removeCatalog(id).catch(toast.showError);
    }
  }

  return {importCatalog, removeCatalog};
}
