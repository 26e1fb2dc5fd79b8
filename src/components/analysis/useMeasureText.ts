import {useTranslation} from 'react-i18next';
import type {MeasureMethod} from '../../model/measure/surface';
import {getShortCrsName} from '../../model/projections/displayName';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';

/** Returns the sentence that says how distances were measured, if any were. */
export function useMeasureText(methods: MeasureMethod[] = []): string | undefined {
  const {t, i18n} = useTranslation('analysis');
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  if (methods.length === 0 || !mapCrs) {
    return undefined;
  }
  return t(`measured.${methods.length > 1 ? 'mixed' : methods[0]}`, {
    projection: getShortCrsName(mapCrs, i18n.language),
  });
}
