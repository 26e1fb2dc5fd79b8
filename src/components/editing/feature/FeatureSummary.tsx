import {useTranslation} from 'react-i18next';
import {formatPosition} from '../../../i18n';
import {formatAttribute} from '../../../i18n/attributes';
import type {VectorLayer} from '../../../model/layer';
import type {FeatureDetails} from '../../../model/protocol/editing';
import {useStore} from '../../../stores/context/useStore';
import {settingsStore} from '../../../stores/shell/settingsStore';
import {describeMethod, formatArea, formatHectares, formatLength} from '../measureText';
import {ValueTable} from './ValueTable';

/** The attributes and measures of a feature. */
export function FeatureSummary({layer, feature}: {layer: VectorLayer; feature: FeatureDetails}) {
  const {t} = useTranslation('editing');
  const {units, coordinateFormat} = useStore(settingsStore, state => state);
  const {area, perimeter, length, method} = feature.measures;
  const attributeRows = layer.fields.map(({name, type}) => {
    const value = feature.attributes[name] ?? null;
    return {name, text: formatAttribute(type, value), isEmpty: value === null};
  });
  const measureRows = [
    area !== null && {
      name: t('measures.area'),
      text: `${formatArea(area, units)} · ${formatHectares(area)}`,
    },
    perimeter !== null && {name: t('measures.perimeter'), text: formatLength(perimeter, units)},
    length !== null && {name: t('measures.length'), text: formatLength(length, units)},
    feature.position !== null && {
      name: t('measures.coordinates'),
      text: formatPosition(feature.position, layer.crs, coordinateFormat).replace('  ', '\n'),
    },
  ].filter(row => row !== false);

  return (
    <>
      <ValueTable rows={attributeRows} />
      <ValueTable
        title={t('feature.geometry')}
        rows={measureRows}
        note={method ? describeMethod(method, layer.crs) : undefined}
      />
    </>
  );
}
