import ArrowDown from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUp from 'lucide-react-native/icons/arrow-up-narrow-wide';
import List from 'lucide-react-native/icons/list';
import Sigma from 'lucide-react-native/icons/sigma';
import {useTranslation} from 'react-i18next';
import type {Field} from '../../model/feature';
import {useStore} from '../../stores/context/useStore';
import {tableStore} from '../../stores/table/tableStore';
import {ActionMenu} from '../controls';
import {describeFieldType} from './attributeText';

interface ColumnMenuProps {
  field: Field;
  onShowStatistics(): void;
  onClose(): void;
}

export function ColumnMenu({field, onShowStatistics, onClose}: ColumnMenuProps) {
  const {t} = useTranslation('table');
  const {sort, setRowOptions} = useStore(tableStore, state => state);
  const sortByField = (isDescending: boolean) =>
    setRowOptions({sort: {column: field.column, isDescending}});
  return (
    <ActionMenu
      title={field.name}
      subtitle={describeFieldType(field)}
      onClose={onClose}
      actions={[
        {icon: ArrowUp, label: t('column.sortAscending'), onPress: () => sortByField(false)},
        {icon: ArrowDown, label: t('column.sortDescending'), onPress: () => sortByField(true)},
        sort !== null && {
          icon: List,
          label: t('column.clearSort'),
          onPress: () => setRowOptions({sort: null}),
        },
        {icon: Sigma, label: t('column.statistics'), onPress: onShowStatistics},
      ]}
    />
  );
}
