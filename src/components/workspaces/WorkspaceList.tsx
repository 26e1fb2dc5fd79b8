import {FlashList} from '@shopify/flash-list';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {WorkspaceSummary} from '../../model/workspace';
import {theme} from '../../theme';
import {ActionMenu, EmptyState, ScreenBody, SearchField} from '../controls';
import {WorkspaceArchiveActions} from '../export/WorkspaceArchiveActions';
import {useWorkspaceActions} from './useWorkspaceActions';
import {WorkspaceCard} from './WorkspaceCard';

const MIN_CARD_WIDTH = 340;

interface WorkspaceListProps {
  workspaces: WorkspaceSummary[];
  /** Null hides the search field. */
  searchText: string | null;
  onSearch(text: string): void;
}

export function WorkspaceList({workspaces, searchText, onSearch}: WorkspaceListProps) {
  const {t} = useTranslation(['shell', 'common']);
  const {createWorkspace, openWorkspace, renameWorkspace, deleteWorkspace} = useWorkspaceActions();
  const [menuWorkspace, setMenuWorkspace] = useState<WorkspaceSummary | null>(null);
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));
  const foldedSearchText = (searchText ?? '').trim().toLowerCase();
  const matches = workspaces.filter(({name}) => name.toLowerCase().includes(foldedSearchText));
  const closeMenu = () => setMenuWorkspace(null);

  if (workspaces.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={MapIcon}
          title={t('workspaces.emptyTitle')}
          message={t('workspaces.emptyMessage')}
          action={{icon: Plus, label: t('workspaces.create'), onPress: createWorkspace}}
        />
      </ScreenBody>
    );
  }
  return (
    <>
      {searchText !== null && (
        <SearchField
          autoFocus
          placeholder={t('workspaces.search')}
          value={searchText}
          onChangeText={onSearch}
          style={styles.search}
        />
      )}
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('common:nothingFound')}
          message={t('workspaces.noMatchMessage')}
        />
      ) : (
        <FlashList
          data={matches}
          numColumns={columnCount}
          keyExtractor={({id}) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          renderItem={({item}) => (
            <View style={styles.item}>
              <WorkspaceCard
                key={item.id}
                workspace={item}
                onOpen={() => openWorkspace(item)}
                onShowMenu={() => setMenuWorkspace(item)}
              />
            </View>
          )}
        />
      )}
      {menuWorkspace && (
        <ActionMenu
          title={menuWorkspace.name}
          onClose={closeMenu}
          actions={[
            {
              icon: Pencil,
              label: t('common:rename'),
              onPress: () => renameWorkspace(menuWorkspace),
            },
            {
              icon: Trash,
              label: t('common:delete'),
              destructive: true,
              onPress: () => deleteWorkspace(menuWorkspace),
            },
          ]}
        >
          <WorkspaceArchiveActions workspace={menuWorkspace} onDone={closeMenu} />
        </ActionMenu>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: theme.spacing.lg, marginTop: theme.spacing.lg},
  list: {padding: 9},
  item: {padding: 7},
});
