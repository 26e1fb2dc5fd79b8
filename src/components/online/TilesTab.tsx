import {useTranslation} from 'react-i18next';
import type {TileDefinition} from '../../model/online/sourceDefinition';
import {findTemplateProblem} from '../../model/online/tileTemplate';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {addTileLayer} from '../../stores/online/addOnlineLayers';
import {EMPTY_TILE_DEFINITION, sourceStore} from '../../stores/online/sourceStore';
import {Button, ErrorCard, TextField, useAsyncAction} from '../controls';
import {OpenDataTabBody, type OpenDataTabProps} from '../openData/OpenDataTab';
import {RecentSources} from './RecentSources';
import {TileOptions} from './TileOptions';
import {UrlField} from './UrlField';

export function TilesTab({onDone}: OpenDataTabProps) {
  const {t} = useTranslation(['online', 'common']);
  const context = useWorkspaceContext();
  const draft = useStore(sourceStore, state => state.drafts.tiles);
  const setDraft = useStore(sourceStore, state => state.setDraft);
  const updateDraft = (patch: Partial<TileDefinition>) => setDraft({tiles: {...draft, ...patch}});
  const template = draft.template.trim();
  const problem = findTemplateProblem(template);

  const adding = useAsyncAction(async () => {
    await addTileLayer(context, {...draft, template, attribution: draft.attribution.trim()});
    setDraft({tiles: EMPTY_TILE_DEFINITION});
    onDone();
  });

  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={t('addLayer')}
          disabled={problem !== null}
          working={adding.working}
          onPress={adding.run}
        />
      }
    >
      <UrlField
        label={t('tiles.template')}
        placeholder="https://…/{z}/{x}/{y}.png"
        hint={t('tiles.templateHint')}
        value={draft.template}
        problem={problem}
        onChangeText={text => updateDraft({template: text})}
      />
      <ErrorCard error={adding.error} />
      {problem === null ? (
        <>
          <TextField
            label={t('common:name')}
            placeholder={t('optional')}
            value={draft.name}
            onChangeText={name => updateDraft({name})}
          />
          <TextField
            label={t('tiles.attribution')}
            placeholder={t('optional')}
            value={draft.attribution}
            onChangeText={attribution => updateDraft({attribution})}
          />
          <TileOptions source={draft} onChange={updateDraft} />
        </>
      ) : (
        <RecentSources
          type="tiles"
          onSelect={definition => definition.type === 'tiles' && updateDraft(definition)}
        />
      )}
    </OpenDataTabBody>
  );
}
