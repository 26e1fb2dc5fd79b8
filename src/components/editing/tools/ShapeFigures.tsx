import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../../i18n';
import {measureShape} from '../../../model/editing/measureShape';
import type {Geometry, GeometryKind} from '../../../model/geometry';
import type {Crs} from '../../../model/projections/crs';
import {useStore} from '../../../stores/context/useStore';
import {settingsStore} from '../../../stores/shell/settingsStore';
import {formatArea, formatHectares, formatLength} from '../measureText';
import {PanelFigures} from './ToolPanel';

const NO_VALUE = '—';

interface ShapeFiguresProps {
  kind: Exclude<GeometryKind, 'point'>;
  geometry: Geometry | null;
  crs: Crs;
  /** Without it, an area is also given in hectares. */
  vertexCount?: number;
}

export function ShapeFigures({kind, geometry, crs, vertexCount}: ShapeFiguresProps) {
  const {t} = useTranslation('editing');
  const units = useStore(settingsStore, state => state.units);
  const {area, perimeter, length} = useMemo(() => measureShape(geometry, crs), [geometry, crs]);
  const describeMeasure = (
    name: 'area' | 'hectares' | 'perimeter' | 'length',
    value: number | null,
    format: typeof formatLength,
  ) => ({
    label: t(`measures.${name}`),
    text: value === null ? NO_VALUE : format(value, units),
  });
  const figures =
    kind === 'line'
      ? [describeMeasure('length', length, formatLength)]
      : [
          describeMeasure('area', area, formatArea),
          describeMeasure('perimeter', perimeter, formatLength),
        ];
  if (vertexCount !== undefined) {
    figures.push({label: t('measures.vertices'), text: formatNumber(vertexCount)});
  } else if (kind === 'polygon') {
    figures.push(describeMeasure('hectares', area, formatHectares));
  }
  return <PanelFigures figures={figures} />;
}
