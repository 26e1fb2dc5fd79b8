import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {formatPosition} from '../../i18n';
import {convertPosition} from '../../model/editing/convertPosition';
import {
  parseSearchCoordinates,
  type TypedCoordinates,
} from '../../model/editing/parseSearchCoordinates';
import {WGS84, type Crs} from '../../model/projections/crs';
import {getShortCrsName} from '../../model/projections/displayName';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {settingsStore} from '../../stores/shell/settingsStore';
import {theme} from '../../theme';
import {
  ErrorCard,
  ListRow,
  SearchField,
  Text,
  useBackHandler,
  useIsCramped,
  useIsTablet,
  useLatestResult,
  useToast,
} from '../controls';

const SEARCH_DELAY_MS = 150;

/** Finds places and coordinates, and pans the map to the chosen one. */
export function PlaceSearch({mapCrs}: {mapCrs: Crs}) {
  const {t, i18n} = useTranslation(['editing', 'common']);
  const {geocoder} = useAppContext().services;
  const toast = useToast();
  const panTo = useStore(mapViewStore, state => state.panTo);
  const readoutCrs = useStore(mapViewStore, state => state.readoutCrs ?? mapCrs);
  const coordinateFormat = useStore(settingsStore, state => state.coordinateFormat);
  const isCramped = useIsCramped();
  const isTablet = useIsTablet();
  const isDockOpen = useStore(layoutStore, state => state.isDockOpen) && isTablet;
  const toggleDock = useStore(layoutStore, state => state.toggleDock);
  const [text, setText] = useState('');
  const query = text.trim();
  const coordinates = parseSearchCoordinates(query, readoutCrs);
  const isPlaceQuery = query !== '' && coordinates.length === 0 && mapCrs.kind !== 'nonEarth';
  const search = useLatestResult(
    useCallback(
      async () => (isPlaceQuery ? geocoder.search(query) : []),
      [geocoder, query, isPlaceQuery],
    ),
    SEARCH_DELAY_MS,
  );
  useBackHandler(text !== '', () => setText(''));

  const results = [
    ...coordinates.map(target => ({
      target,
      icon: Crosshair,
      title: formatPosition(target.position, target.crs, coordinateFormat),
      subtitle: `${t('search.goTo')} · ${getShortCrsName(target.crs, i18n.language)}`,
    })),
    ...(isPlaceQuery ? search.value ?? [] : []).map(({name, description, lon, lat}) => ({
      target: {position: [lon, lat], crs: WGS84} satisfies TypedCoordinates,
      icon: MapPin,
      title: name,
      subtitle: description,
    })),
  ];

  function goTo({position, crs}: TypedCoordinates): void {
    try {
      panTo(convertPosition(position, crs, mapCrs));
      setText('');
      Keyboard.dismiss();
    } catch (error) {
      toast.showError(error);
    }
  }

  const isSettled = search.isCurrent || !isPlaceQuery;
  return (
    <>
      <SearchField
        placeholder={t('search.placeholder')}
        value={text}
        autoCorrect={false}
        style={styles.floating}
        // The keyboard and the docked panel together would leave no room for the results.
        onFocus={isDockOpen ? toggleDock : undefined}
        onChangeText={setText}
        onSubmitEditing={() => isSettled && results.length > 0 && goTo(results[0].target)}
      />
      {query !== '' && (results.length > 0 || isSettled) && (
        <View style={[styles.floating, styles.results]}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <ErrorCard error={search.error} onRetry={search.retry} />
            {results.map(({target, ...row}, index) => (
              <ListRow key={index} {...row} onPress={() => goTo(target)} />
            ))}
            {results.length === 0 && !search.error && (
              <Text role="status" color="textSecondary" style={styles.empty}>
                {t('common:nothingFound')}
              </Text>
            )}
          </ScrollView>
          {isPlaceQuery && results.length > 0 && !isCramped && (
            <Text variant="tiny" color="textTertiary" style={styles.credit}>
              {t('search.credit')}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: {boxShadow: theme.shadows.floating},
  results: {
    flexShrink: 1,
    maxHeight: 320,
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radii.lg,
  },
  empty: {padding: theme.spacing.lg},
  credit: {paddingHorizontal: 14, paddingVertical: theme.spacing.sm},
});
