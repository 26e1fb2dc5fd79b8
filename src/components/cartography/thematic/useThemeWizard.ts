import {useRef, useState} from 'react';
import {getVectorLayer, type VectorLayer} from '../../../model/layer';
import type {NumericSummary} from '../../../model/protocol/thematic';
import {isNumericField} from '../../../model/thematic/themeFields';
import {
  getFieldCountRange,
  isThemeTypeAvailable,
  isThemeValid,
} from '../../../model/thematic/themeRules';
import {listThemeColumns} from '../../../model/thematicLayer';
import type {ThematicLayer, Theme, ThemeType} from '../../../model/thematicLayer';
import {thematicStore} from '../../../stores/cartography/thematicStore';
import {useStore} from '../../../stores/context/useStore';

export interface ThemeChoice {
  baseLayerId: string;
  type: ThemeType;
  columns: string[];
}

export interface ThemeDraft {
  /** It may hold what the user is still typing; see `isThemeValid`. */
  theme: Theme;
  /** The latest valid `theme`, which the map shows. */
  validTheme: Theme;
  summary: NumericSummary | null;
}

/** The saved theme that the wizard reopens, with the summary of its values as they are now. */
export interface SavedTheme {
  layer: ThematicLayer;
  /** Null when the fields of the theme can no longer be used. */
  draft: ThemeDraft | null;
}

/** Drops what the layer or the type cannot use. */
function fitChoice({baseLayerId, type, columns}: ThemeChoice, layer: VectorLayer): ThemeChoice {
  const fittedType = isThemeTypeAvailable(type, layer) ? type : 'ranges';
  const usableFields = layer.fields.filter(
    field => fittedType === 'individual' || isNumericField(field),
  );
  return {
    baseLayerId,
    type: fittedType,
    columns: columns
      .filter(column => usableFields.some(field => field.column === column))
      .slice(0, getFieldCountRange(fittedType).max),
  };
}

/** The wizard's choices. Each complete choice of fields gives a new theme fitted to the values. */
export function useThemeWizard(
  layers: VectorLayer[],
  initialLayerId: string,
  saved: SavedTheme | null,
) {
  const {createTheme, summarizeTheme} = useStore(thematicStore, state => state);
  const [choice, setChoice] = useState(() =>
    fitChoice(
      {
        baseLayerId: initialLayerId,
        type: saved?.layer.theme.type ?? 'ranges',
        columns: saved?.draft ? listThemeColumns(saved.layer.theme) : [],
      },
      getVectorLayer(layers, initialLayerId),
    ),
  );
  const [draft, setDraft] = useState(saved?.draft ?? null);
  const [error, setError] = useState<unknown>(null);
  const latestChoice = useRef(choice);
  const isComplete = ({type, columns}: ThemeChoice) =>
    columns.length >= getFieldCountRange(type).min;

  async function createDraft({baseLayerId, type, columns}: ThemeChoice): Promise<ThemeDraft> {
    const theme = await createTheme(baseLayerId, type, columns);
    return {theme, validTheme: theme, summary: await summarizeTheme(baseLayerId, theme)};
  }

  function changeChoice(patch: Partial<ThemeChoice>): void {
    const merged = {...choice, ...patch};
    const columns = merged.baseLayerId === choice.baseLayerId ? merged.columns : [];
    const next = fitChoice({...merged, columns}, getVectorLayer(layers, merged.baseLayerId));
    if (JSON.stringify(next) === JSON.stringify(choice) && !error) {
      return;
    }
    latestChoice.current = next;
    setChoice(next);
    setDraft(null);
    setError(null);
    if (isComplete(next)) {
      createDraft(next).then(
        nextDraft => latestChoice.current === next && setDraft(nextDraft),
        thrown => latestChoice.current === next && setError(thrown),
      );
    }
  }

  function changeTheme(theme: Theme): void {
    setDraft(
      current =>
        current && {
          ...current,
          theme,
          validTheme: isThemeValid(theme, current.summary) ? theme : current.validTheme,
        },
    );
  }

  const isPreparing = isComplete(choice) && !draft && !error;
  return {choice, draft, error, isPreparing, changeChoice, changeTheme};
}
