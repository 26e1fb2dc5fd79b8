import {useNavigation} from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import LayoutList from 'lucide-react-native/icons/layout-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {theme} from '../../theme';
import {IconButton} from '../controls';
import {TOOLS} from '../tools/toolList';
import {HistoryButtons} from './HistoryButtons';

export function NavigationRail() {
  const {t} = useTranslation('shell');
  const navigation = useNavigation();
  const isSidePanelOpen = useStore(layoutStore, state => state.isSidePanelOpen);
  const toggleSidePanel = useStore(layoutStore, state => state.toggleSidePanel);
  const toolButtons = TOOLS.map(({key, route, icon}) => (
    <IconButton
      key={key}
      icon={icon}
      label={t(`tools.${key}.title`)}
      variant="plain"
      color="textTertiary"
      onPress={() => navigation.navigate(route)}
    />
  ));
  return (
    <View role="toolbar" aria-label={t('sections.label')} style={styles.rail}>
      <IconButton
        icon={LayoutList}
        label={t('workspaces.title')}
        variant="plain"
        color="textTertiary"
        onPress={() => navigation.goBack()}
      />
      <IconButton
        icon={Layers}
        label={t('sections.layers')}
        variant="plain"
        color="textTertiary"
        active={isSidePanelOpen}
        onPress={toggleSidePanel}
      />
      {toolButtons.filter(button => button.key !== 'settings')}
      <View style={styles.spacer} />
      <HistoryButtons variant="plain" />
      {toolButtons.filter(button => button.key === 'settings')}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    gap: theme.spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: theme.spacing.sm,
    borderRightColor: theme.colors.border,
    borderRightWidth: 1,
  },
  spacer: {flex: 1},
});
