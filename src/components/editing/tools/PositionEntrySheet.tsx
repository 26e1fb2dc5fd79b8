import Keyboard from 'lucide-react-native/icons/keyboard';
import {useTranslation} from 'react-i18next';
import {parseDecimal} from '../../../model/attributes/parseDecimal';
import {convertPosition} from '../../../model/editing/convertPosition';
import type {Position} from '../../../model/geometry';
import {getMeasurer} from '../../../model/measure/measurer';
import {parseCoordinate, type Axis} from '../../../model/projections/coordinateText';
import {WGS84, type Crs} from '../../../model/projections/crs';
import {getCrsName} from '../../../model/projections/displayName';
import {useStore} from '../../../stores/context/useStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {
  Button,
  ErrorCard,
  SegmentedTabs,
  Sheet,
  SIGNED_NUMBER_KEYBOARD,
  TextField,
  useAsyncAction,
} from '../../controls';

/** The caller keeps it, so that closing the sheet loses nothing. */
export interface PositionEntry {
  method: 'coordinates' | 'azimuth';
  x: string;
  y: string;
  azimuth: string;
  distance: string;
}

export const EMPTY_ENTRY: PositionEntry = {
  method: 'coordinates',
  x: '',
  y: '',
  azimuth: '',
  distance: '',
};

const AXIS_LABEL_KEYS = {
  geographic: {x: 'entry.longitude', y: 'entry.latitude'},
  planar: {x: 'entry.easting', y: 'entry.northing'},
} as const;

interface PositionEntrySheetProps {
  entry: PositionEntry;
  /** Of `origin` and of the result. */
  crs: Crs;
  /** Where an azimuth and a distance start; without it only coordinates are offered. */
  origin: Position | undefined;
  submitLabel: string;
  onChange(entry: PositionEntry): void;
  onSubmit(position: Position): Promise<void>;
  onClose(): void;
}

/** An azimuth is written like a longitude: in degrees, or in degrees, minutes and seconds. */
function parseAzimuth(text: string): number | null {
  const azimuth = parseCoordinate(text, 'x', WGS84);
  return azimuth !== null && azimuth >= 0 ? azimuth : null;
}

function parseDistance(text: string): number | null {
  const meters = parseDecimal(text);
  return meters !== null && meters > 0 ? meters : null;
}

/** Takes a position as coordinates, or as an azimuth and a distance. */
export function PositionEntrySheet({
  entry,
  crs,
  origin,
  submitLabel,
  onChange,
  onSubmit,
  onClose,
}: PositionEntrySheetProps) {
  const {t, i18n} = useTranslation('editing');
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs ?? crs);
  const typedCrs = useStore(mapViewStore, state => state.readoutCrs ?? mapCrs);
  const isGeographic = typedCrs.kind === 'geographic';
  const polarOrigin = entry.method === 'azimuth' ? origin : undefined;
  const values = {
    x: parseCoordinate(entry.x, 'x', typedCrs),
    y: parseCoordinate(entry.y, 'y', typedCrs),
    azimuth: parseAzimuth(entry.azimuth),
    distance: parseDistance(entry.distance),
  };
  const pair = (polarOrigin ? [values.azimuth, values.distance] : [values.x, values.y]).filter(
    value => value !== null,
  );

  const submit = useAsyncAction(async () => {
    await onSubmit(
      polarOrigin
        ? convertPosition(getMeasurer(crs).findDestination(polarOrigin, pair[0], pair[1]), crs, crs)
        : convertPosition(pair, typedCrs, crs),
    );
    onChange({...EMPTY_ENTRY, method: entry.method});
    onClose();
  });

  const bindField = (name: keyof typeof values, errorText: string) => ({
    mono: true,
    keyboardType: SIGNED_NUMBER_KEYBOARD,
    value: entry[name],
    error: entry[name] !== '' && values[name] === null ? errorText : null,
    onChangeText: (text: string) => onChange({...entry, [name]: text}),
  });
  const axes: Axis[] = isGeographic ? ['y', 'x'] : ['x', 'y'];

  return (
    <Sheet
      icon={Keyboard}
      title={t('entry.open')}
      subtitle={getCrsName(polarOrigin ? crs : typedCrs, i18n.language)}
      onClose={onClose}
      footer={
        <Button
          grow
          label={submitLabel}
          disabled={pair.length < 2}
          working={submit.working}
          onPress={submit.run}
        />
      }
    >
      {origin && (
        <SegmentedTabs
          label={t('entry.method')}
          options={[
            {value: 'coordinates', label: t('entry.coordinates')},
            {value: 'azimuth', label: t('entry.azimuth')},
          ]}
          value={entry.method}
          onChange={method => onChange({...entry, method})}
        />
      )}
      {polarOrigin ? (
        <>
          <TextField
            {...bindField('azimuth', t('entry.invalidAzimuth'))}
            label={t('measures.azimuth')}
            suffix="°"
            hint={t(
              `entry.north.${getMeasurer(crs).measureDistance(polarOrigin, polarOrigin).method}`,
            )}
          />
          <TextField
            {...bindField('distance', t('entry.invalidDistance'))}
            label={t('measures.distance')}
            suffix={t('units.meterSuffix')}
          />
        </>
      ) : (
        axes.map(axis => (
          <TextField
            key={axis}
            {...bindField(axis, t('entry.invalidCoordinate'))}
            label={t(AXIS_LABEL_KEYS[isGeographic ? 'geographic' : 'planar'][axis])}
          />
        ))
      )}
      <ErrorCard error={submit.error} />
    </Sheet>
  );
}
