import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {ExportWarning} from '../../model/protocol/export';
import {Icon, ListGroup, ListRow} from '../controls';

/** What the chosen format cuts or changes; `warnings` is undefined while that is being checked. */
export function ExportWarnings({warnings}: {warnings: ExportWarning[] | undefined}) {
  const {t} = useTranslation('export');
  return (
    <ListGroup title={t('changes')}>
      {!warnings && <ListRow title={t('checking')} />}
      {warnings?.length === 0 && (
        <ListRow title={t('nothingLost')} leading={<Icon icon={CircleCheck} color="success" />} />
      )}
      {warnings?.map(({code, items = []}, index) => (
        <ListRow
          key={index}
          title={t(`warnings.${code}.title`)}
          subtitle={t(`warnings.${code}.body`, {items: items.join(', ')})}
          leading={<Icon icon={TriangleAlert} color="warning" />}
        />
      ))}
    </ListGroup>
  );
}
