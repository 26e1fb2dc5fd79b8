import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCode from 'lucide-react-native/icons/file-code';
import {useTranslation} from 'react-i18next';
import {formatRelativeDate} from '../../i18n';
import type {Script} from '../../model/scripts/script';
import {IconButton, IconTile, ListRow, Tag, useIsNarrow} from '../controls';

interface ScriptRowProps {
  script: Script;
  onOpen(): void;
  onShowMenu(): void;
}

export function ScriptRow({script, onOpen, onShowMenu}: ScriptRowProps) {
  const {t} = useTranslation('scripts');
  const {t: tCommon} = useTranslation();
  const isNarrow = useIsNarrow();
  const {name, code, updatedAt, lastRunStatus} = script;
  const lineCount = t('lineCount', {count: code.trimEnd().split('\n').length});
  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={FileCode} />}
      title={name}
      subtitle={`${lineCount} · ${formatRelativeDate(updatedAt)}`}
      accessory={
        lastRunStatus && (
          <Tag
            label={t(`lastRun.${lastRunStatus}`)}
            tone={lastRunStatus === 'ok' ? 'success' : 'error'}
          />
        )
      }
      trailing={
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={tCommon('actionsFor', {name})}
          onPress={onShowMenu}
        />
      }
      onPress={onOpen}
      onLongPress={onShowMenu}
    />
  );
}
