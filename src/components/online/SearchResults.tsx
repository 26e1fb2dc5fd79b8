import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../controls';

/** The rows share the sheet's scroll view, so a long list is narrowed by searching. */
const MAX_ROW_COUNT = 150;

interface SearchResultsProps<Item> {
  items: Item[];
  note?: string;
  renderItem(item: Item): ReactElement;
}

export function SearchResults<Item>({items, note, renderItem}: SearchResultsProps<Item>) {
  const {t} = useTranslation();
  return (
    <ListGroup note={items.length > MAX_ROW_COUNT ? t('searchForMore') : note}>
      {items.length === 0 && <ListRow title={t('nothingFound')} />}
      {items.slice(0, MAX_ROW_COUNT).map(renderItem)}
    </ListGroup>
  );
}
