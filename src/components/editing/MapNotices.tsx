import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context/useStore';
import {identifyStore} from '../../stores/editing/identifyStore';
import {countSelected} from '../../stores/editing/mapSelectionStore';
import {toolStore} from '../../stores/editing/toolStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {Banner, Button, IconButton} from '../controls';
import {SelectionMenu} from './feature/SelectionMenu';
import {useDraftGuard} from './useDraftGuard';

/** Offers to resume the draft that was left. */
export function DraftNotice() {
  const {t} = useTranslation('editing');
  const {suspendedDraft, resume, discardSuspendedDraft} = useStore(toolStore, state => state);
  const layer = useStore(workspaceStore, state =>
    state.layers.find(({id}) => id === suspendedDraft?.layerId),
  );
  const guardDraft = useDraftGuard();
  if (!layer) {
    return null;
  }
  return (
    <Banner
      rounded
      icon={PencilLine}
      message={t('draft.unfinished', {name: layer.name})}
      action={{label: t('draft.resume'), onPress: resume}}
      onDismiss={() => guardDraft(discardSuspendedDraft)}
    />
  );
}

/** Counts the selection, opens its actions and clears it. */
export function SelectionNotice() {
  const {t} = useTranslation('editing');
  const count = useStore(selectionStore, state => countSelected(state.selection));
  const clear = useStore(selectionStore, state => state.clear);
  const isIdentifying = useStore(identifyStore, state => Boolean(state.result?.hits.length));
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      {count > 0 && !isIdentifying && (
        <View style={styles.selection}>
          <Button
            compact
            variant="ghost"
            label={t('select.count', {count})}
            onPress={() => setMenuOpen(true)}
          />
          <IconButton
            icon={X}
            variant="plain"
            color="textSecondary"
            label={t('select.clear')}
            onPress={clear}
          />
        </View>
      )}
      {isMenuOpen && <SelectionMenu onClose={() => setMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radii.lg,
    boxShadow: theme.shadows.floating,
  },
});
