import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Columns from 'lucide-react-native/icons/columns-3';
import Funnel from 'lucide-react-native/icons/funnel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {parseDecimal} from '../../model/attributes/parseDecimal';
import type {CombineMode} from '../../model/featureIds';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {tableStore} from '../../stores/table/tableStore';
import {ActionMenu, ListGroup, SwitchRow, useDialogs, useToast} from '../controls';
import type {LayerSheetName} from '../layers/LayerSheet';

interface TableMenuProps {
  layer: VectorLayer;
  onOpenSheet(name: LayerSheetName): void;
  onClose(): void;
}

export function TableMenu({layer, onOpenSheet, onClose}: TableMenuProps) {
  const {t} = useTranslation(['table', 'shell']);
  const dialogs = useDialogs();
  const toast = useToast();
  const {result, onlySelection, setRowOptions, selectRows, goToRow} = useStore(
    tableStore,
    state => state,
  );
  const rowCount = result?.rowCount ?? 0;

  const selectMatchingRows = (mode: CombineMode) =>
    result && selectRows({...result.query, onlySelection: false}, mode).catch(toast.showError);

  function isRowNumber(text: string): boolean {
    const rowNumber = parseDecimal(text) ?? 0;
    return Number.isInteger(rowNumber) && rowNumber >= 1 && rowNumber <= rowCount;
  }

  async function askForRow() {
    const text = await dialogs.prompt({
      title: t('goToRow'),
      label: t('rowNumber'),
      confirmLabel: t('go'),
      keyboardType: 'number-pad',
      validate: typedText => (isRowNumber(typedText) ? null : t('rowNumberRange', {max: rowCount})),
    });
    const rowNumber = parseDecimal(text ?? '');
    if (rowNumber !== null) {
      goToRow(rowNumber - 1);
    }
  }

  return (
    <ActionMenu
      title={layer.name}
      subtitle={t('menu')}
      onClose={onClose}
      actions={[
        {
          icon: ListChecks,
          label: t('selectAll'),
          disabled: rowCount === 0 || onlySelection,
          onPress: () => selectMatchingRows('replace'),
        },
        {
          icon: ArrowLeftRight,
          label: t('invertSelection'),
          disabled: !result,
          onPress: () => selectMatchingRows('toggle'),
        },
        {icon: ArrowDownToLine, label: t('goToRow'), disabled: rowCount === 0, onPress: askForRow},
        {icon: Funnel, label: t('shell:layers.filter'), onPress: () => onOpenSheet('filter')},
        {icon: Columns, label: t('shell:layers.fields'), onPress: () => onOpenSheet('fields')},
        {icon: Share, label: t('shell:layers.export'), onPress: () => onOpenSheet('export')},
      ]}
    >
      <ListGroup>
        <SwitchRow
          title={t('onlySelection')}
          value={onlySelection}
          onChange={value => {
            setRowOptions({onlySelection: value});
            onClose();
          }}
        />
      </ListGroup>
    </ActionMenu>
  );
}
