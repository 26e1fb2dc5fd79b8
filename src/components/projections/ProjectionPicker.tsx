import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import {WGS84, type Crs} from '../../model/projections/crs';
import {getCrsName} from '../../model/projections/displayName';
import type {ProjectionEntry} from '../../model/projections/projectionsFile';
import {useStore} from '../../stores/context/useStore';
import {projectionsStore} from '../../stores/projections/projectionsStore';
import {workspaceListStore} from '../../stores/workspace/workspaceListStore';
import {ListGroup, ListRow, Sheet, useToast} from '../controls';
import {ProjectionBrowser} from './ProjectionBrowser';

interface ProjectionPickerProps {
  visible: boolean;
  /** The sheet stays open until the caller hides it. */
  onSelect(crs: Crs): void;
  onClose(): void;
}

/** The systems that are most likely needed: those of the open workspace, and WGS 84. */
function SuggestedProjections({onSelect}: Pick<ProjectionPickerProps, 'onSelect'>) {
  const {t, i18n} = useTranslation('projections');
  const workspace = useStore(workspaceListStore, state => state.openContext)?.repository.state;
  const mapCrs = workspace?.mapProjection ? [workspace.mapProjection.crs] : [];
  const systems = [...mapCrs, ...(workspace?.layers ?? []).map(layer => layer.crs), WGS84];
  const distinctSystems = [...new Map(systems.map(crs => [crs.id, crs])).values()];
  return (
    <ListGroup title={t('suggested')}>
      {distinctSystems.map(crs => (
        <ListRow
          key={crs.id}
          title={getCrsName(crs, i18n.language)}
          subtitle={crs.epsg ? `EPSG:${crs.epsg}` : undefined}
          onPress={() => onSelect(crs)}
        />
      ))}
    </ListGroup>
  );
}

/** A sheet with the searchable list of projections. */
export function ProjectionPicker({visible, onSelect, onClose}: ProjectionPickerProps) {
  const {t} = useTranslation('projections');
  const toast = useToast();
  const resolveEntry = useStore(projectionsStore, state => state.resolveEntry);
  const selectEntry = (entry: ProjectionEntry) =>
    resolveEntry(entry).then(onSelect, toast.showError);
  return (
    <Sheet
      visible={visible}
      title={t('choose')}
      icon={Globe}
      fullHeight
      scroll={false}
      onClose={onClose}
    >
      <ProjectionBrowser
        header={<SuggestedProjections onSelect={onSelect} />}
        onSelect={selectEntry}
      />
    </Sheet>
  );
}
