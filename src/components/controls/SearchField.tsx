import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {theme} from '../../theme';
import {BareInput, type BareInputProps} from './BareInput';
import {fieldBoxStyles} from './FieldFrame';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends Omit<BareInputProps, 'style'> {
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({style, ...input}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <View style={[fieldBoxStyles.box, styles.box, style]}>
      <Icon icon={Search} size={18} color="textTertiary" />
      <BareInput aria-label={input.placeholder} returnKeyType="search" {...input} />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label={t('clear')}
          variant="plain"
          color="textSecondary"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 46,
    paddingRight: 1,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.lg,
  },
});
