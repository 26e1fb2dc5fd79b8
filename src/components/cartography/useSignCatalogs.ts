import {useEffect} from 'react';
import {indexGraphics, type GraphicsByCode} from '../../model/legend/swatch';
import type {SignCatalog} from '../../model/symbols';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {signStore} from '../../stores/map/signStore';

const graphicsByCatalogs = new WeakMap<SignCatalog[], GraphicsByCode>();

/** Returns the catalogs loaded so far, and loads the rest. */
export function useSignCatalogs(): SignCatalog[] {
  const context = useAppContext();
  useEffect(() => {
    context.getState(signStore).load().catch(context.reportError);
  }, [context]);
  return useStore(signStore, state => state.catalogs);
}

/** All swatches share one index. */
export function useSignGraphics(): GraphicsByCode {
  const catalogs = useSignCatalogs();
  const graphics = graphicsByCatalogs.get(catalogs) ?? indexGraphics(catalogs);
  graphicsByCatalogs.set(catalogs, graphics);
  return graphics;
}
