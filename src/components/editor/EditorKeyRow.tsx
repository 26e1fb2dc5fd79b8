import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {useKeyboardVisible} from '../controls';
import {EditorKey, type EditorKeyProps} from './EditorKey';

interface EditorKeyRowProps {
  /** The language's own keys. */
  keys: EditorKeyProps[];
  /** They come before `keys` while a name is being typed. */
  completionKeys: EditorKeyProps[];
  editingKeys: EditorKeyProps[];
  onHideKeyboard(): void;
}

/** The keys between the editor and the keyboard. The last one switches to the editing keys. */
export function EditorKeyRow({
  keys,
  completionKeys,
  editingKeys,
  onHideKeyboard,
}: EditorKeyRowProps) {
  const {t} = useTranslation('sql');
  const isKeyboardVisible = useKeyboardVisible();
  const [isEditing, setEditing] = useState(false);
  const visibleKeys = [...completionKeys, ...(isEditing ? editingKeys : keys)];
  return (
    <View role="toolbar" style={styles.row}>
      <ScrollView
        // A new first key starts the row from its beginning.
        key={visibleKeys[0]?.label}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {visibleKeys.map((key, index) => (
          <EditorKey key={`${index}:${key.label}`} {...key} />
        ))}
      </ScrollView>
      <View style={styles.fixedKeys}>
        <EditorKey
          label={t('keys.editing')}
          icon={TextCursor}
          active={isEditing}
          onPress={() => setEditing(!isEditing)}
        />
        {isKeyboardVisible && (
          <EditorKey label={t('keys.hideKeyboard')} icon={KeyboardOff} onPress={onHideKeyboard} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  keys: {paddingHorizontal: 6},
  fixedKeys: {
    flexDirection: 'row',
    paddingHorizontal: theme.spacing.xs,
    borderLeftColor: theme.colors.border,
    borderLeftWidth: 1,
  },
});
