import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../i18n';
import {findPlacementWarning} from '../../model/placement';
import {WGS84} from '../../model/projections/crs';
import {getCrsName, getShortCrsName} from '../../model/projections/displayName';
import type {ImportCandidate} from '../../model/protocol/import';
import type {ReadOptions} from '../../model/source';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {
  Banner,
  Button,
  Column,
  ErrorCard,
  ListGroup,
  PickerField,
  ProgressCard,
  SwitchRow,
  Text,
  useDialogs,
} from '../controls';
import {OpenDataTabBody} from '../openData/OpenDataTab';
import {ProjectionPicker} from '../projections/ProjectionPicker';
import {AxisPreviewMap} from './AxisPreviewMap';
import {GeometryColumnFields} from './GeometryColumnFields';
import {useSourcePreview} from './useSourcePreview';

interface AxisMappingStepProps {
  candidate: ImportCandidate;
  onAnswer(candidates: ImportCandidate[]): void;
}

/** The step of Open Data for a format that declares neither its axes nor, usually, its projection. */
export function AxisMappingStep({candidate, onAnswer}: AxisMappingStepProps) {
  const {t} = useTranslation('formats');
  const {t: tShell} = useTranslation('shell');
  const dialogs = useDialogs();
  const layers = useStore(workspaceStore, state => state.layers);
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const [source, setSource] = useState(candidate.source);
  const [chosenCrs, setChosenCrs] = useState(candidate.crs);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const {preview, error, isLoading} = useSourcePreview(source);

  const crs = chosenCrs ?? (preview?.hasGeographicNames ? WGS84 : null);
  const bounds = preview?.bounds;
  const warning = useMemo(
    () => crs && bounds && findPlacementWarning(crs, bounds, layers),
    [crs, bounds, layers],
  );
  const geometryColumns = source.options.geometryColumns ?? preview?.geometryColumns ?? null;
  const isTable = Boolean(preview?.columns.length);
  const hasAxisColumns = isTable && !(geometryColumns && 'wkt' in geometryColumns);
  const canAdd = crs && preview && !isLoading && !error && (geometryColumns || !isTable);
  const crsName = crs && getShortCrsName(crs, getLanguage());

  function setOptions(options: ReadOptions) {
    setSource({...source, options: {...source.options, ...options}});
  }

  function swapAxes() {
    setOptions(
      geometryColumns && 'x' in geometryColumns
        ? {geometryColumns: {x: geometryColumns.y, y: geometryColumns.x}}
        : {swapAxes: !source.options.swapAxes},
    );
  }

  async function addLayer() {
    const isConfirmed =
      !warning ||
      (await dialogs.confirm({
        title: t('axes.confirmTitle', {name: candidate.name}),
        message: t(`axes.warnings.${warning}`, {crsName}),
        confirmLabel: t('axes.addAnyway'),
      }));
    if (isConfirmed) {
      onAnswer([{...candidate, crs, source}]);
    }
  }

  return (
    <OpenDataTabBody
      footer={
        <>
          <Button
            variant="secondary"
            label={tShell('openData.skip')}
            onPress={() => onAnswer([])}
          />
          <Button grow label={tShell('openData.addLayer')} disabled={!canAdd} onPress={addLayer} />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="button" numberOfLines={2}>
          {source.entry}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {isTable && !geometryColumns
            ? t('axes.chooseColumns')
            : t('axes.summary', {count: preview?.featureCount || (candidate.estimatedCount ?? 0)})}
        </Text>
      </Column>
      {preview && bounds && (
        <AxisPreviewMap
          preview={preview}
          bounds={bounds}
          crs={crs}
          isPlaced={!warning || warning === 'onLayersIfSwapped'}
        />
      )}
      <ProgressCard working={isLoading} label={t('axes.reading')} />
      <ErrorCard error={error} />
      {warning && (
        <Banner
          rounded
          icon={TriangleAlert}
          message={t(`axes.warnings.${warning}`, {crsName})}
          action={
            warning === 'outsideArea' || isLoading
              ? undefined
              : {label: t('axes.swapShort'), onPress: swapAxes}
          }
        />
      )}
      {preview && isTable && (
        <GeometryColumnFields
          columns={preview.columns}
          value={geometryColumns}
          onChange={columns => setOptions({geometryColumns: columns, swapAxes: false})}
        />
      )}
      {preview && !hasAxisColumns && (
        <ListGroup>
          <SwitchRow
            title={t('axes.northingFirst')}
            subtitle={t('axes.northingFirstHint')}
            value={source.options.swapAxes ?? false}
            onChange={swapAxes}
          />
        </ListGroup>
      )}
      <PickerField
        label={tShell('openData.projection')}
        placeholder={tShell('openData.chooseProjection')}
        valueText={crs && getCrsName(crs, getLanguage())}
        onPress={() => setPickerOpen(true)}
      />
      {mapCrs && !crs && (
        <Button
          variant="secondary"
          label={tShell('openData.useMapProjection', {
            name: getShortCrsName(mapCrs, getLanguage()),
          })}
          onPress={() => setChosenCrs(mapCrs)}
        />
      )}
      <ProjectionPicker
        visible={isPickerOpen}
        onClose={() => setPickerOpen(false)}
        onSelect={pickedCrs => {
          setPickerOpen(false);
          setChosenCrs(pickedCrs);
        }}
      />
    </OpenDataTabBody>
  );
}
