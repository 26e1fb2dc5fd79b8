import Database from 'lucide-react-native/icons/database';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import Table from 'lucide-react-native/icons/table-2';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {SectionName} from '../../stores/shell/layoutStore';
import {theme} from '../../theme';
import {Icon, Text} from '../controls';

const SECTIONS = [
  {name: 'map', icon: MapIcon},
  {name: 'layers', icon: Layers},
  {name: 'table', icon: Table},
  {name: 'sql', icon: Database},
  {name: 'tools', icon: LayoutGrid},
] as const;

interface SectionBarProps {
  section: SectionName;
  /** In landscape the bar stands at the side, where there is room. */
  vertical: boolean;
  onSelect(section: SectionName): void;
}

export function SectionBar({section, vertical, onSelect}: SectionBarProps) {
  const {t} = useTranslation('shell');
  return (
    <View
      role="tablist"
      aria-label={t('sections.label')}
      style={vertical ? styles.column : styles.row}
    >
      {SECTIONS.map(({name, icon}) => {
        const color = name === section ? 'activeText' : 'textTertiary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`sections.${name}`)}
            aria-selected={name === section}
            onPress={() => onSelect(name)}
            style={({pressed}) => [
              styles.item,
              pressed && styles.pressed,
              name === section && styles.active,
            ]}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`sections.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: theme.sizes.sectionBar,
    flexDirection: 'row',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
  },
  column: {
    width: 76,
    gap: theme.spacing.xs,
    padding: 6,
    borderRightColor: theme.colors.border,
    borderRightWidth: 1,
  },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: theme.radii.lg,
  },
  active: {backgroundColor: theme.colors.activeFill},
  pressed: {backgroundColor: theme.colors.pressed},
});
