import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {IconTile, ScreenBody, ScreenHeader, Text, useFontScale} from '../controls';
import {useOpenWorkspace} from '../layout/useOpenWorkspace';
import {TOOLS} from './toolList';

const MAX_GRID_FONT_SCALE = 1.15;

export function ToolsSection({onBack}: {onBack(): void}) {
  const {t} = useTranslation('shell');
  const navigation = useNavigation();
  const workspace = useOpenWorkspace();
  // Larger text would break the longest Russian word in a half-width card.
  const isSingleColumn = useFontScale() > MAX_GRID_FONT_SCALE;
  return (
    <>
      <ScreenHeader title={t('sections.tools')} subtitle={workspace?.name} onBack={onBack} />
      <ScreenBody>
        <View style={styles.grid}>
          {TOOLS.map(({key, route, icon}) => (
            <Pressable
              key={key}
              role="button"
              aria-label={t(`tools.${key}.title`)}
              accessibilityHint={t(`tools.${key}.description`)}
              onPress={() => navigation.navigate(route)}
              style={({pressed}) => [
                styles.card,
                (isSingleColumn || key === 'settings') && styles.wideCard,
                pressed && styles.pressed,
              ]}
            >
              <IconTile icon={icon} />
              <View style={styles.texts}>
                <Text variant="button">{t(`tools.${key}.title`)}</Text>
                <Text variant="caption" color="textTertiary">
                  {t(`tools.${key}.description`)}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md},
  card: {
    flexBasis: 150,
    flexGrow: 1,
    gap: theme.spacing.md,
    padding: 14,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
  },
  wideCard: {flexBasis: '100%', flexDirection: 'row', alignItems: 'center'},
  pressed: {backgroundColor: theme.colors.pressed},
  texts: {flexShrink: 1, gap: 2},
});
