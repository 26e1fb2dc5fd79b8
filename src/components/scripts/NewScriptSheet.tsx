import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Code from 'lucide-react-native/icons/code';
import File from 'lucide-react-native/icons/file';
import Grip from 'lucide-react-native/icons/grip';
import Hash from 'lucide-react-native/icons/hash';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import {useTranslation} from 'react-i18next';
import {
  EMPTY_SCRIPT,
  SCRIPT_TEMPLATES,
  type ScriptTemplateName,
} from '../../model/scripts/templates';
import {useStore} from '../../stores/context/useStore';
import {scriptListStore} from '../../stores/scripts/scriptListStore';
import {
  ErrorCard,
  ListGroup,
  ListRow,
  Sheet,
  useAsyncAction,
  type IconComponent,
} from '../controls';

const TEMPLATE_ICONS: Record<ScriptTemplateName, IconComponent> = {
  countFeatures: Hash,
  fieldStatistics: ChartColumn,
  calculateArea: LandPlot,
  selectLargest: MousePointer2,
  bufferZones: CircleDot,
  pointGrid: Grip,
};

interface NewScriptSheetProps {
  onCreate(scriptId: string): void;
  onClose(): void;
}

export function NewScriptSheet({onCreate, onClose}: NewScriptSheetProps) {
  const {t} = useTranslation('scripts');
  const create = useStore(scriptListStore, state => state.create);
  const createScript = useAsyncAction(async (_control, name: string, code: string) => {
    const scriptId = await create(name, code);
    onClose();
    onCreate(scriptId);
  });
  return (
    <Sheet icon={Code} title={t('new')} onClose={onClose}>
      <ErrorCard error={createScript.error} />
      <ListGroup>
        <ListRow
          icon={File}
          title={t('blank.title')}
          onPress={() => createScript.run(t('blank.name'), EMPTY_SCRIPT)}
        />
      </ListGroup>
      <ListGroup title={t('templates')}>
        {(Object.keys(SCRIPT_TEMPLATES) as ScriptTemplateName[]).map(name => (
          <ListRow
            key={name}
            icon={TEMPLATE_ICONS[name]}
            title={t(`template.${name}.title`)}
            subtitle={t(`template.${name}.description`)}
            onPress={() => createScript.run(t(`template.${name}.title`), SCRIPT_TEMPLATES[name])}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
