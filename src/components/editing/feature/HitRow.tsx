import {useTranslation} from 'react-i18next';
import type {FeatureHit} from '../../../model/protocol/editing';
import {ListRow} from '../../controls';
import type {ListRowProps} from '../../controls/ListRow';

/** A row that names a feature by its title and id. */
export function HitRow({
  hit,
  ...row
}: {hit: FeatureHit} & Omit<ListRowProps, 'title' | 'subtitle'>) {
  const {t} = useTranslation('editing');
  const idText = t('feature.untitled', {id: hit.featureId});
  return <ListRow {...row} title={hit.title ?? idText} subtitle={hit.title ? idText : undefined} />;
}
