import Columns3 from 'lucide-react-native/icons/columns-3';
import Table2 from 'lucide-react-native/icons/table-2';
import {useTranslation} from 'react-i18next';
import type {Snippet} from '../../model/editor/completion';
import type {TableSchema} from '../../model/sql/completion';
import {formatName} from '../../model/sql/names';
import {Chip, EmptyState, ListGroup, ListRow, Row, Section, Sheet} from '../controls';

interface NameSheetProps {
  kind: 'tables' | 'fields';
  tables: TableSchema[];
  onPick(snippet: Snippet): void;
  onClose(): void;
}

/** Lists the tables, or their fields, for insertion into the query. */
export function NameSheet({kind, tables, onPick, onClose}: NameSheetProps) {
  const {t} = useTranslation('sql');
  function pickName(name: string): void {
    onClose();
    onPick({label: name, text: formatName(name)});
  }
  return (
    <Sheet icon={kind === 'tables' ? Table2 : Columns3} title={t(kind)} onClose={onClose}>
      {tables.length === 0 && (
        <EmptyState icon={Table2} title={t('noTables.title')} message={t('noTables.message')} />
      )}
      {kind === 'tables' ? (
        <ListGroup>
          {tables.map(({name, columnNames}) => (
            <ListRow
              key={name}
              title={name}
              value={t('fieldCount', {count: columnNames.length})}
              onPress={() => pickName(name)}
            />
          ))}
        </ListGroup>
      ) : (
        tables.map(table => (
          <Section key={table.name} title={table.name}>
            <Row wrap gap="xs">
              {table.columnNames.map(name => (
                <Chip key={name} label={name} onPress={() => pickName(name)} />
              ))}
            </Row>
          </Section>
        ))
      )}
    </Sheet>
  );
}
