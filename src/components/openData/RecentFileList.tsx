import Image from 'lucide-react-native/icons/image';
import Mountain from 'lucide-react-native/icons/mountain';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFileSize, formatRelativeDate} from '../../i18n';
import type {RecentPick} from '../../model/recentPick';
import type {PickedFile} from '../../services/documentPicker';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {recentFileStore} from '../../stores/shell/recentFileStore';
import {Icon, ListGroup, ListRow, type IconComponent} from '../controls';

const RASTER_ICONS: Partial<Record<RecentPick['kind'], IconComponent>> = {
  raster: Image,
  grid: Mountain,
};

interface RecentFileListProps {
  disabled: boolean;
  onOpen(files: PickedFile[]): void;
}

function describePick({formats, files, openedAt}: RecentPick): string {
  const byteCount = files.reduce((sum, {size}) => sum + size, 0);
  return [formats.join(', '), formatFileSize(byteCount), formatRelativeDate(openedAt)].join(' · ');
}

/** The latest picks of all workspaces, which open again without the system picker. */
export function RecentFileList({disabled, onOpen}: RecentFileListProps) {
  const {t} = useTranslation('shell');
  const {reportError} = useAppContext();
  const {picks, load, getPickedFiles} = useStore(recentFileStore, state => state);
  useEffect(() => {
    load().catch(reportError);
  }, [load, reportError]);

  if (picks.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('openData.recent')} note={t('openData.recentNote')}>
      {picks.map(pick => (
        <ListRow
          key={pick.name}
          icon={RASTER_ICONS[pick.kind] ?? Pentagon}
          title={pick.name}
          subtitle={describePick(pick)}
          accessory={<Icon icon={Plus} size={18} color="activeText" />}
          disabled={disabled}
          onPress={() => onOpen(getPickedFiles(pick))}
        />
      ))}
    </ListGroup>
  );
}
