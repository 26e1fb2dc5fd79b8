import Grid from 'lucide-react-native/icons/grid-2x2';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {getDefinitionAddress, type SourceDefinition} from '../../model/online/sourceDefinition';
import {getHost} from '../../model/online/url';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {sourceStore} from '../../stores/online/sourceStore';
import {ListGroup, ListRow} from '../controls';
import {OpenDefinitionRow, SourceMenuButton} from './SourceActions';

interface RecentSourcesProps {
  type: 'wms' | 'wfs' | 'tiles';
  onSelect(definition: SourceDefinition): unknown;
}

/** The remembered sources of one tab. */
export function RecentSources({type, onSelect}: RecentSourcesProps) {
  const {t} = useTranslation('online');
  const {reportError} = useAppContext();
  const definitions = useStore(sourceStore, state => state.definitions).filter(
    other => other.type === type,
  );
  const removeSource = useStore(sourceStore, state => state.removeSource);
  return (
    <ListGroup title={definitions.length > 0 ? t('sources.recent') : undefined}>
      {definitions.map(definition => (
        <ListRow
          key={getDefinitionAddress(definition)}
          icon={type === 'tiles' ? Grid : Server}
          title={definition.name}
          subtitle={getHost(getDefinitionAddress(definition))}
          onPress={() => onSelect(definition)}
          trailing={
            <SourceMenuButton
              definition={definition}
              actions={[
                {
                  icon: Trash,
                  label: t('sources.forget'),
                  destructive: true,
                  onPress: () => removeSource(definition).catch(reportError),
                },
              ]}
            />
          }
        />
      ))}
      <OpenDefinitionRow type={type} onOpen={onSelect} />
    </ListGroup>
  );
}
