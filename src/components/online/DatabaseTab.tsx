import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Connection, DatabaseTable} from '../../model/online/connection';
import {MAX_TABLE_ROW_COUNT} from '../../model/online/limits';
import {hasErrorCode} from '../../model/online/problems';
import type {Crs} from '../../model/projections/crs';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {addDatabaseLayer} from '../../stores/online/addOnlineLayers';
import {connectionStore} from '../../stores/online/connectionStore';
import {Button, ErrorCard, ListRow, ProgressCard, SearchField, useAsyncAction} from '../controls';
import {OpenDataTabBody, type OpenDataTabProps} from '../openData/OpenDataTab';
import {ProjectionPicker} from '../projections/ProjectionPicker';
import {ConnectionList, NewConnectionButton} from './ConnectionList';
import {SearchResults} from './SearchResults';
import {StepHeading} from './StepHeading';

interface Listing {
  connection: Connection;
  tables: DatabaseTable[];
}

function describeTable({schema, geometry}: DatabaseTable): string {
  const srid = geometry && geometry.srid > 0 ? `EPSG:${geometry.srid}` : null;
  return [schema, geometry?.column, srid].filter(Boolean).join(' · ');
}

function TablesStep({
  connection,
  tables,
  onBack,
  onDone,
}: Listing & OpenDataTabProps & {onBack(): void}) {
  const {t} = useTranslation('online');
  const context = useWorkspaceContext();
  const [searchText, setSearchText] = useState('');
  const [selectedTable, setSelectedTable] = useState<DatabaseTable | null>(null);
  const [isPickingCrs, setPickingCrs] = useState(false);
  const foldedText = searchText.trim().toLowerCase();

  const adding = useAsyncAction(async ({signal}, fallbackCrs?: Crs) => {
    setPickingCrs(false);
    if (selectedTable) {
      await addDatabaseLayer(
        context,
        {connectionId: connection.id, table: selectedTable, fallbackCrs},
        signal,
      );
      onDone();
    }
  });

  function changeSearchText(text: string) {
    adding.clearError();
    setSearchText(text);
  }

  function selectTable(table: DatabaseTable) {
    adding.clearError();
    setSelectedTable(table);
  }

  // The progress and the error are above the list, so a long list shrinks to bring them into view.
  const shownTables =
    selectedTable && (adding.working || adding.error)
      ? [selectedTable]
      : tables.filter(({name}) => name.toLowerCase().includes(foldedText));
  const needsCrs = hasErrorCode(adding.error, 'tableCrsUnknown');
  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={t(needsCrs ? 'database.chooseCrs' : 'addLayer')}
          disabled={!selectedTable}
          working={adding.working}
          onPress={() => (needsCrs ? setPickingCrs(true) : adding.run())}
        />
      }
    >
      <StepHeading
        title={connection.name}
        subtitle={t('database.tableCount', {count: tables.length})}
        onBack={onBack}
      />
      <SearchField
        placeholder={t('database.search')}
        value={searchText}
        onChangeText={changeSearchText}
      />
      <ProgressCard
        working={adding.working}
        label={t('database.opening')}
        onCancel={adding.cancel}
      />
      <ErrorCard error={adding.error} />
      <SearchResults
        items={shownTables}
        note={t('database.note', {limit: MAX_TABLE_ROW_COUNT})}
        renderItem={table => (
          <ListRow
            key={tables.indexOf(table)}
            role="radio"
            icon={table.geometry ? Shapes : Table}
            title={table.name}
            subtitle={describeTable(table)}
            checked={table === selectedTable}
            selected={table === selectedTable}
            onPress={() => selectTable(table)}
          />
        )}
      />
      <ProjectionPicker
        visible={isPickingCrs}
        onSelect={adding.run}
        onClose={() => setPickingCrs(false)}
      />
    </OpenDataTabBody>
  );
}

export function DatabaseTab({onDone}: OpenDataTabProps) {
  const {t} = useTranslation('online');
  const listTables = useStore(connectionStore, state => state.listTables);
  const [listing, setListing] = useState<Listing | null>(null);
  const connecting = useAsyncAction(async ({signal}, connection: Connection) =>
    setListing({connection, tables: await listTables(connection.id, signal)}),
  );
  if (listing) {
    return <TablesStep {...listing} onBack={() => setListing(null)} onDone={onDone} />;
  }
  return (
    <OpenDataTabBody footer={<NewConnectionButton />}>
      <ProgressCard
        working={connecting.working}
        label={t('database.listing')}
        onCancel={connecting.cancel}
      />
      <ErrorCard error={connecting.error} />
      <ConnectionList onSelect={connecting.run} />
    </OpenDataTabBody>
  );
}
