import SquareFunction from 'lucide-react-native/icons/square-function';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createCallSnippet, type Snippet} from '../../model/editor/completion';
import {
  SQL_FUNCTIONS,
  type SqlFunctionCategory,
  type SqlFunctionName,
} from '../../model/sql/functions';
import {ListGroup, SearchField, Sheet, Text} from '../controls';
import {CodeRow} from './CodeRow';

interface FunctionSheetProps {
  onPick(snippet: Snippet): void;
  onClose(): void;
}

export function FunctionSheet({onPick, onClose}: FunctionSheetProps) {
  const {t} = useTranslation('sql');
  const {t: tCommon} = useTranslation();
  const [search, setSearch] = useState('');
  const groups = Object.entries(SQL_FUNCTIONS).map(([category, functions]) => ({
    title: t(`category.${category as SqlFunctionCategory}`),
    functions: Object.entries(functions)
      .map(([name, parameters]) => ({
        name,
        parameters,
        description: t(`function.${name as SqlFunctionName}`),
      }))
      .filter(({name, description}) =>
        `${name} ${description}`.toLowerCase().includes(search.trim().toLowerCase()),
      ),
  }));
  return (
    <Sheet
      fullHeight
      icon={SquareFunction}
      title={t('functions')}
      onClose={onClose}
      top={<SearchField placeholder={tCommon('search')} value={search} onChangeText={setSearch} />}
    >
      {groups.map(({title, functions}) => (
        <ListGroup key={title} title={title}>
          {functions.map(({name, parameters, description}) => (
            <CodeRow
              key={name}
              code={`${name}(${parameters})`}
              codeColor="info"
              description={description}
              onPress={() => {
                onClose();
                onPick(createCallSnippet(name));
              }}
            />
          ))}
        </ListGroup>
      ))}
      {groups.every(group => group.functions.length === 0) && (
        <Text color="textSecondary" align="center">
          {tCommon('nothingFound')}
        </Text>
      )}
    </Sheet>
  );
}
