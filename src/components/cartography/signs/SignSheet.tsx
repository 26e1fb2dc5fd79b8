import FilePlus from 'lucide-react-native/icons/file-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {getLanguage} from '../../../i18n';
import {searchSigns} from '../../../model/styleRules';
import type {Sign, SignKind} from '../../../model/symbols';
import {
  Chip,
  Column,
  EmptyState,
  ErrorCard,
  IconButton,
  ProgressCard,
  Row,
  SearchField,
  Sheet,
} from '../../controls';
import {useSignCatalogs} from '../useSignCatalogs';
import {SignGrid} from './SignGrid';
import {useCatalogActions} from './useCatalogActions';

interface SignSheetProps {
  kind: SignKind;
  selectedCode: string | null;
  onPick(sign: Sign): void;
  onClose(): void;
}

/** The searchable catalog of the signs of one kind. It is open while it is mounted. */
export function SignSheet({kind, selectedCode, onPick, onClose}: SignSheetProps) {
  const {t} = useTranslation(['cartography', 'common']);
  const [query, setQuery] = useState('');
  const [catalogId, setCatalogId] = useState<string | null>(null);
  const {importCatalog, removeCatalog} = useCatalogActions(id => {
    setCatalogId(id);
    setQuery('');
  });
  const catalogs = useSignCatalogs()
    .filter(({bundled, signs}) => !bundled || signs.some(sign => sign.kind === kind))
    .sort((first, second) => Number(first.bundled) - Number(second.bundled));
  const catalog = catalogs.find(({id}) => id === catalogId);
  const signs = searchSigns(catalog ? [catalog] : catalogs, kind, query);

  return (
    <Sheet
      fullHeight
      scroll={false}
      icon={Shapes}
      title={t('signs.title')}
      subtitle={t(`signs.${kind}`, {count: signs.length})}
      onClose={onClose}
      actions={
        catalog && !catalog.bundled ? (
          <IconButton
            icon={Trash}
            label={t('signs.remove')}
            onPress={() => removeCatalog(catalog)}
          />
        ) : (
          <IconButton
            icon={FilePlus}
            label={t('signs.import')}
            onPress={() => importCatalog.run()}
          />
        )
      }
      top={
        <Column gap="xs">
          <SearchField placeholder={t('signs.search')} value={query} onChangeText={setQuery} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <Row role="tablist">
              <Chip
                role="tab"
                label={t('signs.all')}
                selected={!catalog}
                onPress={() => setCatalogId(null)}
              />
              {catalogs.map(({id, name}) => (
                <Chip
                  key={id}
                  role="tab"
                  label={name[getLanguage()]}
                  selected={id === catalogId}
                  onPress={() => setCatalogId(id)}
                />
              ))}
            </Row>
          </ScrollView>
          <ProgressCard working={importCatalog.working} />
          <ErrorCard error={importCatalog.error} />
        </Column>
      }
    >
      {signs.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('common:nothingFound')}
          message={t('signs.nothingFound')}
        />
      ) : (
        <SignGrid
          signs={signs}
          selectedCode={selectedCode}
          onPick={sign => {
            onPick(sign);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
