import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {formatRelativeDate} from '../../i18n';
import type {WorkspaceSummary} from '../../model/workspace';
import {theme} from '../../theme';
import {Card, IconButton, Text, useAsyncAction, useDelayedFlag} from '../controls';
import {WorkspaceThumbnail} from '../map/WorkspaceThumbnail';

interface WorkspaceCardProps {
  workspace: WorkspaceSummary;
  onOpen(): Promise<void>;
  onShowMenu(): void;
}

export function WorkspaceCard({workspace, onOpen, onShowMenu}: WorkspaceCardProps) {
  const {t} = useTranslation(['shell', 'common']);
  const opening = useAsyncAction(onOpen);
  const isSlow = useDelayedFlag(opening.working);
  const {name, layerCount, updatedAt} = workspace;
  const layersText = layerCount === 0 ? t('noLayers') : t('layerCount', {count: layerCount});
  const details = `${layersText} · ${formatRelativeDate(updatedAt)}`;
  return (
    <Card padded={false}>
      <Pressable
        role="button"
        aria-label={name}
        accessibilityHint={details}
        onPress={() => opening.run()}
        onLongPress={onShowMenu}
        style={({pressed}) => pressed && styles.pressed}
      >
        <View style={styles.thumbnail}>
          <WorkspaceThumbnail workspace={workspace} />
        </View>
        <View style={styles.texts}>
          <Text variant="button" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" color="textTertiary" numberOfLines={1}>
            {details}
          </Text>
        </View>
      </Pressable>
      <View style={styles.corner}>
        {isSlow ? (
          <ActivityIndicator aria-label={t('common:working')} color={theme.colors.accent} />
        ) : (
          <IconButton
            icon={Ellipsis}
            label={t('common:actionsFor', {name})}
            variant="plain"
            color="textSecondary"
            onPress={onShowMenu}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pressed: {backgroundColor: theme.colors.pressed},
  thumbnail: {height: 128, overflow: 'hidden', backgroundColor: theme.colors.raised},
  texts: {gap: 1, paddingVertical: 11, paddingLeft: 14, paddingRight: 56},
  corner: {
    position: 'absolute',
    right: theme.spacing.xs,
    bottom: theme.spacing.sm,
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    justifyContent: 'center',
  },
});
