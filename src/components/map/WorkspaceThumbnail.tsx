import MapIcon from 'lucide-react-native/icons/map';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {WorkspaceSummary} from '../../model/workspace';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {thumbnailStore} from '../../stores/map/thumbnailStore';
import {theme} from '../../theme';
import {Icon} from '../controls';

interface WorkspaceThumbnailProps {
  workspace: WorkspaceSummary;
}

/** The workspace's last map picture. It fills its parent. */
export function WorkspaceThumbnail({workspace}: WorkspaceThumbnailProps) {
  const {t} = useTranslation('map');
  const {reportError} = useAppContext();
  const base64 = useStore(thumbnailStore, state => state.thumbnails[workspace.id]);
  const load = useStore(thumbnailStore, state => state.load);
  useEffect(() => {
    load(workspace.id).catch(reportError);
  }, [load, reportError, workspace.id]);

  if (!base64 || workspace.layerCount === 0) {
    return (
      <View style={styles.placeholder}>
        <Icon icon={MapIcon} size={32} color="borderStrong" />
      </View>
    );
  }
  return (
    <Image
      aria-label={t('thumbnail', {name: workspace.name})}
      source={{uri: `data:image/jpeg;base64,${base64}`}}
      resizeMode="cover"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {flex: 1},
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.raised,
  },
});
