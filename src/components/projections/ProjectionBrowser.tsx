import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProjectionEntry} from '../../model/projections/projectionsFile';
import {useStore} from '../../stores/context/useStore';
import {projectionsStore} from '../../stores/projections/projectionsStore';
import {theme} from '../../theme';
import {IconButton, Row, SearchField, Text, useBackHandler} from '../controls';
import {ProjectionCategories, type OpenCategory} from './ProjectionCategories';
import {ProjectionResults} from './ProjectionResults';

interface ProjectionBrowserProps {
  /** Shown above the categories. */
  header?: ReactNode;
  initialCategory?: OpenCategory;
  onSelect(entry: ProjectionEntry): void;
}

/** The search field over the categories of both projections files, or over their matches. */
export function ProjectionBrowser({header, initialCategory, onSelect}: ProjectionBrowserProps) {
  const {t} = useTranslation('projections');
  const userCount = useStore(projectionsStore, state => state.userEntries.length);
  const [text, setText] = useState('');
  const [category, setCategory] = useState(initialCategory ?? null);
  useBackHandler(category !== null, () => setCategory(null));

  return (
    <View style={styles.browser}>
      <SearchField
        placeholder={t('searchPlaceholder')}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.search}
      />
      {category && (
        <Row gap="xs" style={styles.category}>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('allCategories')}
            onPress={() => setCategory(null)}
          />
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {category.title}
          </Text>
        </Row>
      )}
      {category || text.trim() ? (
        // A change to the user's file starts the search anew.
        <ProjectionResults
          key={userCount}
          text={text.trim()}
          category={category?.name ?? null}
          onSelect={onSelect}
        />
      ) : (
        <ProjectionCategories header={header} onOpen={setCategory} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: {
    flex: 1,
    gap: theme.spacing.md,
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
  },
  search: {marginHorizontal: theme.spacing.lg},
  category: {marginVertical: -theme.spacing.sm, paddingHorizontal: theme.spacing.xs},
  title: {flex: 1},
});
