import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EditorCommand} from '../../model/editor/protocol';
import {useAppContext} from '../../stores/context/useStore';
import type {EditorKeyProps} from './EditorKey';

const ARROWS = [
  ['left', ArrowLeft],
  ['right', ArrowRight],
  ['up', ArrowUp],
  ['down', ArrowDown],
] as const;

/** Monaco has no touch selection or context menu, so these keys do their work. */
export function useEditingKeys(
  send: (command: EditorCommand) => void,
  getSelectedText: () => string,
): EditorKeyProps[] {
  const {t} = useTranslation('sql');
  const {services, reportError} = useAppContext();
  const [extendsSelection, setExtendsSelection] = useState(false);

  function copySelection(): void {
    const text = getSelectedText();
    if (text !== '') {
      services.clipboard.setText(text);
    }
    setExtendsSelection(false);
  }

  function cutSelection(): void {
    copySelection();
    send({type: 'insert', text: ''});
  }

  function pasteClipboard(): void {
    setExtendsSelection(false);
    services.clipboard.getText().then(text => send({type: 'insert', text}), reportError);
  }

  return [
    ...ARROWS.map(([direction, icon]) => ({
      label: t(`keys.${direction}`),
      icon,
      onPress: () => send({type: 'moveCursor', direction, extendsSelection}),
    })),
    {
      label: t('keys.select'),
      icon: Highlighter,
      active: extendsSelection,
      onPress: () => setExtendsSelection(!extendsSelection),
    },
    {label: t('keys.undo'), icon: Undo2, onPress: () => send({type: 'undo'})},
    {label: t('keys.paste'), icon: ClipboardPaste, onPress: pasteClipboard},
    {label: t('keys.copy'), icon: Copy, onPress: copySelection},
    {label: t('keys.cut'), icon: Scissors, onPress: cutSelection},
    {label: t('keys.selectAll'), icon: SquareDashed, onPress: () => send({type: 'selectAll'})},
    {label: t('keys.redo'), icon: Redo2, onPress: () => send({type: 'redo'})},
  ];
}
