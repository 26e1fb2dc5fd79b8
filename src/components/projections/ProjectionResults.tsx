import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getCrsName} from '../../model/projections/displayName';
import type {ProjectionEntry} from '../../model/projections/projectionsFile';
import type {ProjectionQuery} from '../../model/protocol/projections';
import {useStore} from '../../stores/context/useStore';
import {projectionsStore} from '../../stores/projections/projectionsStore';
import {theme} from '../../theme';
import {
  EmptyState,
  ErrorCard,
  ListRow,
  LoadingView,
  ScreenBody,
  Text,
  useLatestResult,
} from '../controls';
import {CardList} from './CardList';

const PAGE_SIZE = 100;
const TYPING_DELAY_MS = 80;

interface ProjectionResultsProps extends ProjectionQuery {
  onSelect(entry: ProjectionEntry): void;
}

export function ProjectionResults({text, category, onSelect}: ProjectionResultsProps) {
  const {t, i18n} = useTranslation('projections');
  const search = useStore(projectionsStore, state => state.search);
  const [page, setPage] = useState({text, limit: PAGE_SIZE});
  const limit = page.text === text ? page.limit : PAGE_SIZE;
  const {value, error, isCurrent, retry} = useLatestResult(
    useCallback(
      async () => ({text, ...(await search({text, category}, limit))}),
      [search, text, category, limit],
    ),
    TYPING_DELAY_MS,
  );

  if (error) {
    return (
      <View style={styles.results}>
        <ErrorCard error={error} onRetry={retry} />
      </View>
    );
  }
  if (!value) {
    return <LoadingView />;
  }
  if (value.totalCount === 0) {
    return (
      <ScreenBody>
        {value.text === '' ? (
          <EmptyState
            icon={Globe}
            title={t('noUserProjections')}
            message={t('noUserProjectionsHint')}
          />
        ) : (
          <EmptyState icon={SearchX} title={t('nothingFound')} message={t('nothingFoundHint')} />
        )}
      </ScreenBody>
    );
  }
  const hasMore = isCurrent && value.entries.length < value.totalCount;
  return (
    <View style={styles.results}>
      <Text variant="overline" color="textTertiary">
        {t('count', {count: value.totalCount})}
      </Text>
      <CardList
        key={value.text}
        items={value.entries}
        getKey={entry => `${entry.epsg} ${entry.name}`}
        onEndReached={() => hasMore && setPage({text, limit: limit + PAGE_SIZE})}
        renderRow={entry => (
          <ListRow
            title={getCrsName(entry, i18n.language)}
            subtitle={[entry.isUserDefined && t('userDefined'), entry.epsg && `EPSG:${entry.epsg}`]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onSelect(entry)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  results: {
    flex: 1,
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
  },
});
