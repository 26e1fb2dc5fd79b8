import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import type {ToggleRowProps} from './SwitchRow';

/** Only the box, for a row that handles the press itself. */
export function CheckboxMark({checked}: {checked: boolean}) {
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

/** A row of a `ListGroup` that is a checkbox as a whole. */
export function CheckboxRow({value, onChange, ...row}: ToggleRowProps) {
  return (
    <ListRow
      {...row}
      role="checkbox"
      checked={value}
      leading={<CheckboxMark checked={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: theme.colors.textTertiary,
    borderRadius: theme.radii.sm,
    borderWidth: 1.5,
  },
  checked: {backgroundColor: theme.colors.primary, borderColor: theme.colors.primary},
});
