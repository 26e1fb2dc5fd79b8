import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WGS84, type Crs} from '../../model/projections/crs';
import {getCrsName} from '../../model/projections/displayName';
import {EXPORT_FORMATS, type ExportFormat, type ExportSource} from '../../model/protocol/export';
import {useStore} from '../../stores/context/useStore';
import type {Destination} from '../../stores/export/deliverFile';
import {exportStore} from '../../stores/export/exportStore';
import {
  Button,
  Chip,
  ErrorCard,
  PickerField,
  ProgressCard,
  Row,
  Section,
  SegmentedTabs,
  Sheet,
  useAsyncAction,
  useLatestResult,
  useToast,
} from '../controls';
import {ProjectionPicker} from '../projections/ProjectionPicker';
import {ExportWarnings} from './ExportWarnings';

const FORMATS = Object.keys(EXPORT_FORMATS) as ExportFormat[];
/** Fixed, so that the formats stay under the finger while the warnings change. */
const SHEET_HEIGHT = 580;
const FORMAT_LABELS: Partial<Record<ExportFormat, string>> = {MIF: 'MIF/MID', GPKG: 'GeoPackage'};

interface ExportFormProps {
  subtitle: string;
  /** Must be memoized. Null while the features are being prepared. */
  source: ExportSource | null;
  /** Null for rows without geometry. */
  sourceCrs: Crs | null;
  initialFormat: ExportFormat;
  /** Shown above the formats. */
  children?: ReactNode;
  onClose(): void;
}

/** GeoJSON's standard asks for WGS 84; the other formats keep the coordinates as they are. */
function getDefaultCrs(format: ExportFormat, sourceCrs: Crs | null): Crs {
  return !sourceCrs || (format === 'GeoJSON' && sourceCrs.kind !== 'nonEarth') ? WGS84 : sourceCrs;
}

export function ExportForm({
  subtitle,
  source,
  sourceCrs,
  initialFormat,
  children,
  onClose,
}: ExportFormProps) {
  const {t, i18n} = useTranslation('export');
  const toast = useToast();
  const {getDefaultCsvDialect, listWarnings, exportFile} = useStore(exportStore, state => state);
  const [format, setFormat] = useState(initialFormat);
  const [pickedCrs, setPickedCrs] = useState<Crs | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [csvDialect, setCsvDialect] = useState(getDefaultCsvDialect);
  const crs = format === 'KML' ? WGS84 : pickedCrs ?? getDefaultCrs(format, sourceCrs);
  const request = useMemo(
    () => source && {source, format, crs, csvDialect},
    [source, format, crs, csvDialect],
  );

  const check = useLatestResult(
    useCallback(async () => (request ? listWarnings(request) : undefined), [request, listWarnings]),
  );
  const exporting = useAsyncAction(async (control, destination: Destination) => {
    const fileName = request && (await exportFile(request, destination, control));
    if (fileName && destination === 'save') {
      toast.show({message: t('saved', {fileName})});
    }
    if (fileName) {
      onClose();
    }
  });

  const warnings = check.isCurrent ? check.value : undefined;
  const isDisabled = !warnings || exporting.working;
  return (
    <Sheet
      title={t('title')}
      subtitle={subtitle}
      icon={Share}
      fullHeight
      maxHeight={SHEET_HEIGHT}
      onClose={() => {
        exporting.cancel();
        onClose();
      }}
      top={
        (exporting.working || Boolean(exporting.error)) && (
          <>
            <ProgressCard
              working={exporting.working}
              label={t('working')}
              fraction={exporting.progress}
              onCancel={exporting.cancel}
            />
            <ErrorCard error={exporting.error} />
          </>
        )
      }
      footer={
        <>
          <Button
            label={t('save')}
            icon={Download}
            variant="secondary"
            grow
            disabled={isDisabled}
            onPress={() => exporting.run('save')}
          />
          <Button
            label={t('share')}
            icon={Share}
            grow
            disabled={isDisabled}
            onPress={() => exporting.run('share')}
          />
        </>
      }
    >
      {children}
      <Section title={t('format')} note={t(`formats.${format}`)}>
        <Row gap="sm" wrap>
          {FORMATS.map(value => (
            <Chip
              key={value}
              label={FORMAT_LABELS[value] ?? value}
              selected={value === format}
              onPress={() => setFormat(value)}
            />
          ))}
        </Row>
      </Section>
      {format === 'CSV' && (
        <SegmentedTabs
          label={t('separator')}
          options={[
            {value: 'comma', label: t('comma')},
            {value: 'semicolon', label: t('semicolon')},
          ]}
          value={csvDialect}
          onChange={setCsvDialect}
        />
      )}
      {sourceCrs && (
        <PickerField
          label={t('projection')}
          valueText={getCrsName(crs, i18n.language)}
          disabled={format === 'KML' || sourceCrs.kind === 'nonEarth'}
          onPress={() => setIsPicking(true)}
        />
      )}
      {check.isCurrent && check.error ? (
        <ErrorCard error={check.error} />
      ) : (
        source && <ExportWarnings warnings={warnings} />
      )}
      <ProjectionPicker
        visible={isPicking}
        onSelect={selected => {
          setPickedCrs(selected);
          setIsPicking(false);
        }}
        onClose={() => setIsPicking(false)}
      />
    </Sheet>
  );
}
