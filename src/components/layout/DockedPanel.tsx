import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {theme} from '../../theme';
import {Chip, IconButton, Row} from '../controls';
import {ConsolePanel} from '../scripts/ConsolePanel';
import {SqlSection} from '../sql/SqlSection';
import {DockedTableActions} from '../table/TableHeader';
import {TablePanel} from '../table/TablePanel';
import {useTableLayer} from '../table/useTableLayer';
import {ResizeHandle} from './ResizeHandle';
import {RetainedView} from './RetainedView';

const DEFAULT_HEIGHT = 360;
const MIN_HEIGHT = 220;
const MAX_WINDOW_FRACTION = 0.75;

/** The tablet's table, SQL window and console, under the map. */
export function DockedPanel() {
  const {t} = useTranslation(['shell', 'table']);
  const {dockedTab, isDockOpen, isMapToolActive, showSection, showConsole, toggleDock} = useStore(
    layoutStore,
    state => state,
  );
  const tableLayer = useTableLayer();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const [height, setHeight] = useState(DEFAULT_HEIGHT);
  const shownTab = isDockOpen && !isMapToolActive ? dockedTab : null;
  const resizePanel = (deltaY: number) =>
    setHeight(current => Math.max(MIN_HEIGHT, Math.min(maxHeight, current - deltaY)));

  return (
    <View style={[styles.panel, isDockOpen && {height}, isMapToolActive && styles.hidden]}>
      {isDockOpen && <ResizeHandle label={t('dock.resize')} onDrag={resizePanel} />}
      <Row gap="sm" style={[styles.bar, !isDockOpen && styles.collapsedBar]}>
        <Row role="tablist" gap="sm" style={styles.tabs}>
          <Chip
            role="tab"
            label={
              tableLayer && shownTab === 'table'
                ? t('table:tabTitle', {name: tableLayer.name})
                : t('sections.table')
            }
            selected={shownTab === 'table'}
            onPress={() => showSection('table')}
          />
          <Chip
            role="tab"
            label={t('sections.sql')}
            selected={shownTab === 'sql'}
            onPress={() => showSection('sql')}
          />
          <Chip
            role="tab"
            label={t('dock.console')}
            selected={shownTab === 'console'}
            onPress={showConsole}
          />
        </Row>
        <Row grow gap="xs" style={styles.actions}>
          {shownTab === 'table' && <DockedTableActions />}
          <IconButton
            icon={isDockOpen ? ChevronDown : ChevronUp}
            label={t(isDockOpen ? 'dock.collapse' : 'dock.expand')}
            variant="plain"
            color="textSecondary"
            onPress={toggleDock}
          />
        </Row>
      </Row>
      <RetainedView visible={shownTab === 'table'} style={styles.content}>
        <TablePanel active={shownTab === 'table'} />
      </RetainedView>
      <RetainedView visible={shownTab === 'sql'} style={styles.content}>
        <SqlSection docked active={shownTab === 'sql'} />
      </RetainedView>
      <RetainedView visible={shownTab === 'console'} style={styles.content}>
        <ConsolePanel />
      </RetainedView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, backgroundColor: theme.colors.surface},
  hidden: {display: 'none'},
  bar: {paddingHorizontal: 10, paddingBottom: theme.spacing.xs},
  collapsedBar: {paddingTop: theme.spacing.xs},
  tabs: {flexShrink: 1},
  actions: {justifyContent: 'flex-end'},
  content: {
    flex: 1,
    backgroundColor: theme.colors.background,
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
  },
});
