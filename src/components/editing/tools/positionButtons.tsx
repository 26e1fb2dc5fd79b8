import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {convertPosition} from '../../../model/editing/convertPosition';
import type {Position} from '../../../model/geometry';
import {WGS84, type Crs} from '../../../model/projections/crs';
import {useStore} from '../../../stores/context/useStore';
import {isPoorFix, locationStore} from '../../../stores/editing/locationStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import {IconButton, useDialogs, useToast} from '../../controls';
import {describeFix, useIsLocationOffered} from '../useLocation';
import {EMPTY_ENTRY, PositionEntrySheet} from './PositionEntrySheet';
import {PanelIconButton} from './ToolPanel';

// The sources of a position other than the crosshair. Each pans the map to its position.

interface PositionButtonProps {
  crs: Crs;
  disabled?: boolean;
  onPosition(position: Position): void | Promise<void>;
}

export function TypedPositionButton({
  crs,
  origin,
  submitLabel,
  disabled,
  onPosition,
}: PositionButtonProps & {origin: Position | undefined; submitLabel: string}) {
  const {t} = useTranslation('editing');
  const panTo = useStore(mapViewStore, state => state.panTo);
  const [isOpen, setOpen] = useState(false);
  const [entry, setEntry] = useState(EMPTY_ENTRY);

  async function submitPosition(position: Position): Promise<void> {
    await onPosition(position);
    panTo(position, crs);
  }

  return (
    <>
      <IconButton
        icon={Keyboard}
        label={t('entry.open')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PositionEntrySheet
          entry={entry}
          crs={crs}
          origin={origin}
          submitLabel={submitLabel}
          onChange={setEntry}
          onSubmit={submitPosition}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function LocatedPositionButton({
  crs,
  disabled,
  isSmall,
  onPosition,
}: PositionButtonProps & {isSmall?: boolean}) {
  const {t} = useTranslation('editing');
  const dialogs = useDialogs();
  const toast = useToast();
  const locate = useStore(locationStore, state => state.locate);
  const panTo = useStore(mapViewStore, state => state.panTo);
  const isOffered = useIsLocationOffered();
  const [isLocating, setLocating] = useState(false);

  async function takeLocation(): Promise<void> {
    const fix = await locate();
    const isAccepted =
      !isPoorFix(fix, Date.now()) ||
      (await dialogs.confirm({
        title: t('location.poorTitle'),
        message: t('location.poorMessage', describeFix(fix, Date.now())),
        confirmLabel: t('location.useAnyway'),
      }));
    if (isAccepted) {
      const position = convertPosition([fix.longitude, fix.latitude], WGS84, crs);
      await onPosition(position);
      panTo(position, crs);
    }
  }

  function handlePress(): void {
    setLocating(true);
    takeLocation()
      .catch(toast.showError)
      .finally(() => setLocating(false));
  }

  const Control = isSmall ? IconButton : PanelIconButton;
  return isOffered ? (
    <Control
      icon={LocateFixed}
      label={t('location.use')}
      disabled={disabled || isLocating}
      onPress={handlePress}
    />
  ) : null;
}
