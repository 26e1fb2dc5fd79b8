import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../i18n';
import type {CrsTexts} from '../../model/protocol/projections';
import {useStore} from '../../stores/context/useStore';
import {projectionsStore} from '../../stores/projections/projectionsStore';
import {
  Button,
  Chip,
  ErrorCard,
  Row,
  Section,
  Sheet,
  TextField,
  useAsyncAction,
  useDialogs,
  useLatestResult,
} from '../controls';
import {SYNTAXES} from './DefinitionCard';
import {TestPoint} from './TestPoint';

const TYPING_DELAY_MS = 300;

/** Zone 7 of Pulkovo 1942 in each syntax. */
const EXAMPLES: Record<keyof CrsTexts, string> = {
  mapInfo: '8, 1001, 7, 39, 0, 1, 7500000, 0',
  proj: '+proj=tmerc +lat_0=0 +lon_0=39 +k=1 +x_0=7500000 +y_0=0 +ellps=krass +towgs84=23.57,-140.95,-79.8,0,0.35,0.79,-0.22 +units=m',
  wkt: [
    'PROJCS["Zone 7",',
    'GEOGCS["Pulkovo 1942", DATUM["Pulkovo_1942", SPHEROID["Krassowsky 1940", 6378245, 298.3]]],',
    'PROJECTION["Transverse_Mercator"],',
    'PARAMETER["central_meridian", 39],',
    'PARAMETER["false_easting", 7500000],',
    'UNIT["metre", 1]]',
  ].join('\n'),
};

interface NewProjectionSheetProps {
  initialDefinition: string;
  onAdded(name: string): void;
  onClose(): void;
}

export function NewProjectionSheet({initialDefinition, onAdded, onClose}: NewProjectionSheetProps) {
  const {t} = useTranslation('projections');
  const {t: common} = useTranslation();
  const dialogs = useDialogs();
  const add = useStore(projectionsStore, state => state.add);
  const checkName = useStore(projectionsStore, state => state.checkName);
  const resolveEntry = useStore(projectionsStore, state => state.resolveEntry);
  const [name, setName] = useState('');
  const [definition, setDefinition] = useState(initialDefinition);
  const hasName = name.trim() !== '';
  const hasDefinition = definition.trim() !== '';

  const nameCheck = useLatestResult(
    useCallback(async () => (name.trim() ? checkName(name) : undefined), [name, checkName]),
    TYPING_DELAY_MS,
  );
  const preview = useLatestResult(
    useCallback(
      async () =>
        definition.trim()
          ? resolveEntry({name: '', epsg: null, definition, isUserDefined: true})
          : undefined,
      [definition, resolveEntry],
    ),
    TYPING_DELAY_MS,
  );
  const saving = useAsyncAction(async () => {
    await add(name, definition);
    onAdded(name.trim());
  });

  async function requestClose() {
    if ((!hasName && definition === initialDefinition) || (await dialogs.confirmDiscard())) {
      onClose();
    }
  }

  const definitionError = preview.error ? describeError(preview.error) : null;
  const canSave = hasName && hasDefinition && !nameCheck.error && !preview.error;
  return (
    <Sheet
      title={t('create.title')}
      icon={Plus}
      onClose={requestClose}
      footer={
        <Button
          label={common('add')}
          grow
          disabled={!canSave}
          working={saving.working}
          onPress={saving.run}
        />
      }
    >
      <ErrorCard error={saving.error} />
      <TextField
        label={common('name')}
        placeholder={t('create.namePlaceholder')}
        value={name}
        onChangeText={setName}
        error={nameCheck.error ? describeError(nameCheck.error).title : null}
      />
      <TextField
        label={t('details.definition')}
        hint={t('create.definitionHint')}
        error={definitionError && `${definitionError.title}. ${definitionError.body}`}
        mono
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={definition}
        onChangeText={setDefinition}
      />
      {(!hasDefinition || Object.values(EXAMPLES).includes(definition)) && (
        <Section title={t('create.examples')}>
          <Row gap="sm">
            {SYNTAXES.map(({value, label}) => (
              <Chip
                key={value}
                label={label}
                selected={definition === EXAMPLES[value]}
                onPress={() => setDefinition(EXAMPLES[value])}
              />
            ))}
          </Row>
        </Section>
      )}
      <TestPoint crs={preview.value} />
    </Sheet>
  );
}
