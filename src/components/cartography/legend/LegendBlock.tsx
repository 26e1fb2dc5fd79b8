import {View} from 'react-native';
import {getVectorLayer, type Layer} from '../../../model/layer';
import type {Legend} from '../../../model/legend/legend';
import type {ThematicLayer} from '../../../model/thematicLayer';
import {Text} from '../../controls';
import {LegendRows} from './LegendRows';
import {useClassCounts} from './useClassCounts';

interface LegendBlockProps {
  legend: Legend;
  layer: Layer;
  /** They hold the base layer of a thematic `layer`. */
  layers: Layer[];
}

function ThemeRows({legend, layer, layers}: LegendBlockProps & {layer: ThematicLayer}) {
  const counts = useClassCounts(getVectorLayer(layers, layer.baseLayerId), layer.theme);
  return <LegendRows entries={legend.entries} counts={counts} />;
}

/** The legend of one layer: a single row, or a heading over its entries. */
export function LegendBlock({legend, layer, layers}: LegendBlockProps) {
  const {title, subtitle, swatch, entries} = legend;
  if (entries.length === 0) {
    return swatch && <LegendRows entries={[{swatch, label: title}]} />;
  }
  return (
    <View role="group" aria-label={title}>
      <Text variant="smallLabel" numberOfLines={2}>
        {title}
      </Text>
      {subtitle && !title.includes(subtitle) && (
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
      {layer.kind === 'thematic' ? (
        <ThemeRows legend={legend} layer={layer} layers={layers} />
      ) : (
        <LegendRows entries={entries} />
      )}
    </View>
  );
}
