import Folder from 'lucide-react-native/icons/folder';
import UserRound from 'lucide-react-native/icons/user-round';
import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {formatNumber} from '../../i18n';
import {getCrsName} from '../../model/projections/displayName';
import {useStore} from '../../stores/context/useStore';
import {projectionsStore, USER_CATEGORY} from '../../stores/projections/projectionsStore';
import {theme} from '../../theme';
import {ErrorCard, ListGroup, ListRow, LoadingView, useLatestResult} from '../controls';

export interface OpenCategory {
  name: string;
  title: string;
}

interface ProjectionCategoriesProps {
  header?: ReactNode;
  onOpen(category: OpenCategory): void;
}

export function ProjectionCategories({header, onOpen}: ProjectionCategoriesProps) {
  const {t, i18n} = useTranslation('projections');
  const categories = useStore(projectionsStore, state => state.categories);
  const userCount = useStore(projectionsStore, state => state.userEntries.length);
  const load = useStore(projectionsStore, state => state.load);
  const loading = useLatestResult(useCallback(() => load(), [load]));

  if (!categories && !loading.error) {
    return <LoadingView />;
  }
  const rows = [
    {name: USER_CATEGORY, title: t('userCategory'), count: userCount, icon: UserRound},
    ...(categories ?? []).map(category => ({
      ...category,
      title: getCrsName(category, i18n.language),
      icon: Folder,
    })),
  ];
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <ErrorCard error={loading.error} onRetry={loading.retry} />
      {header}
      <ListGroup title={t('categories')} note={t('credit')}>
        {rows.map(({name, title, count, icon}) => (
          <ListRow
            key={name}
            title={title}
            icon={icon}
            value={formatNumber(count)}
            chevron
            onPress={() => onOpen({name, title})}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.lg,
  },
});
