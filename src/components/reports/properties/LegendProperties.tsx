import {useTranslation} from 'react-i18next';
import {legendTexts} from '../../../i18n/legendTexts';
import {listLegends} from '../../../model/legend/legend';
import {useStore} from '../../../stores/context/useStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {CheckboxRow, ListGroup, Section, TextField} from '../../controls';
import {FontSizeStepper} from './FontSizeStepper';
import type {PropertiesProps} from './PropertiesProps';

export function LegendProperties({frame: {props}, onChange}: PropertiesProps<'legend'>) {
  const {t} = useTranslation('reports');
  const layers = useStore(workspaceStore, state => state.layers);
  const legends = listLegends(layers, legendTexts);

  function setLayerListed(layerId: string, isListed: boolean): void {
    const otherIds = props.excludedLayerIds.filter(id => id !== layerId);
    onChange({excludedLayerIds: isListed ? otherIds : [...otherIds, layerId]});
  }

  return (
    <>
      <TextField
        label={t('legend.heading')}
        value={props.heading}
        onChangeText={heading => onChange({heading})}
      />
      <FontSizeStepper value={props.fontSize} onChange={onChange} />
      {legends.length > 0 && (
        <Section title={t('legend.layers')}>
          <ListGroup>
            {legends.map(({layerId, title}) => (
              <CheckboxRow
                key={layerId}
                title={title}
                value={!props.excludedLayerIds.includes(layerId)}
                onChange={isListed => setLayerListed(layerId, isListed)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
