import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listLineage, searchServiceLayers, type ServiceLayer} from '../../model/online/capabilities';
import {theme} from '../../theme';
import {CheckboxRow, IconButton, ListRow} from '../controls';
import {SearchResults} from './SearchResults';

const MAX_INDENT_DEPTH = 4;
/** A larger tree starts with its inner groups collapsed. */
const MAX_EXPANDED_LAYER_COUNT = 40;

interface ServiceLayerTreeProps {
  layers: ServiceLayer[];
  searchText: string;
  selectedLayers: ServiceLayer[];
  onChange(selectedLayers: ServiceLayer[]): void;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function ServiceLayerTree({
  layers,
  searchText,
  selectedLayers,
  onChange,
}: ServiceLayerTreeProps) {
  const {t} = useTranslation('online');
  const [collapsedLayers, setCollapsedLayers] = useState(() =>
    layers.length > MAX_EXPANDED_LAYER_COUNT
      ? layers.filter(layer => layer.parentIndex !== null)
      : [],
  );
  const isSearching = searchText.trim() !== '';
  const collapsedSet = new Set(isSearching ? [] : collapsedLayers);
  const listAncestors = (layer: ServiceLayer) => listLineage(layers, layer).slice(0, -1);
  const shownLayers = searchServiceLayers(layers, searchText).filter(
    layer => !listAncestors(layer).some(ancestor => collapsedSet.has(ancestor)),
  );

  function renderLayer(layer: ServiceLayer) {
    const {name, title} = layer;
    const index = layers.indexOf(layer);
    const isCollapsed = collapsedSet.has(layer);
    const isGroup = layers[index + 1]?.parentIndex === index;
    const expander = isGroup && !isSearching && (
      <IconButton
        icon={isCollapsed ? ChevronRight : ChevronDown}
        label={t(isCollapsed ? 'service.expand' : 'service.collapse', {name: title})}
        variant="plain"
        color="textTertiary"
        onPress={() => setCollapsedLayers(toggleItem(collapsedLayers, layer))}
      />
    );
    const paddingLeft = Math.min(listAncestors(layer).length, MAX_INDENT_DEPTH) * theme.spacing.lg;
    return (
      <View key={index} style={{paddingLeft}}>
        {name === null ? (
          <ListRow icon={Folder} title={title} trailing={expander} />
        ) : (
          <CheckboxRow
            title={title}
            subtitle={name === title ? undefined : name}
            value={selectedLayers.includes(layer)}
            trailing={expander}
            onChange={() => onChange(toggleItem(selectedLayers, layer))}
          />
        )}
      </View>
    );
  }

  return <SearchResults items={shownLayers} renderItem={renderLayer} />;
}
