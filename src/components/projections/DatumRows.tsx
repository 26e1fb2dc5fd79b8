import {useTranslation} from 'react-i18next';
import {formatEditableNumber} from '../../i18n';
import type {Crs} from '../../model/projections/crs';
import {getDatumShift} from '../../model/projections/geographicBase';
import {Divider, ListRow} from '../controls';

/** The datum of an Earth system and its shift to WGS 84, as one child of a `ListGroup`. */
export function DatumRows({crs}: {crs: Crs}) {
  const {t} = useTranslation('projections');
  const shift = getDatumShift(crs)?.map(formatEditableNumber);
  const lines = shift && [
    t('details.translation', {x: shift[0], y: shift[1], z: shift[2]}),
    ...(shift.length > 3
      ? [t('details.rotation', {x: shift[3], y: shift[4], z: shift[5], scale: shift[6]})]
      : []),
  ];
  return (
    <>
      <ListRow title={t('details.datum')} value={crs.datum?.name ?? t('details.customDatum')} />
      <Divider />
      <ListRow
        title={t('details.shift')}
        subtitle={lines?.join('\n')}
        value={lines ? undefined : t('details.noShift')}
      />
    </>
  );
}
