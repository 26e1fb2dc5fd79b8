import {type AnalysisForm, INITIAL_ANALYSIS_FORM} from '../../model/analysis/form';
import {getOutputCrs} from '../../model/analysis/workCrs';
import {AppError, isCancellation} from '../../model/errors/AppError';
import {getVectorLayer, type VectorLayer} from '../../model/layer';
import {
  type AnalysisPreview,
  type AnalysisReport,
  type AnalysisRequest,
  previewAnalysis,
  runAnalysis,
} from '../../model/protocol/analysis';
import {defineWorkspaceStore} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';

/** A buffer covers the features that it was made from, so they show through it. */
const BUFFER_FILL_OPACITY = 0.55;

interface AnalysisState {
  form: AnalysisForm;
  /** A run goes on when the user leaves the screen. */
  isRunning: boolean;
  /** From 0 to 1, or null while unknown. */
  progress: number | null;
  /** The layer that the last run added. */
  resultLayerId: string | null;
  /** Of the last run; one with an empty result has a report too. */
  report: AnalysisReport | null;
  /** What the last run threw, or null. */
  error: unknown;
  /** Also dismisses the outcome of the last run. */
  updateForm(patch: Partial<AnalysisForm>): void;
  /** Adds the result as a layer. It never rejects: the outcome is in the state. */
  run(request: AnalysisRequest, layerName: string): Promise<void>;
  cancel(): void;
  dismissOutcome(): void;
  loadPreview(request: AnalysisRequest, signal: AbortSignal): Promise<AnalysisPreview>;
}

const NO_OUTCOME = {resultLayerId: null, report: null, error: null};

export const analysisStore = defineWorkspaceStore<AnalysisState>((context, set, get) => {
  let controller: AbortController | null = null;

  async function addResultLayer(request: AnalysisRequest, name: string, signal: AbortSignal) {
    const {layers, mapProjection, addDerivedLayer, updateLayer} = context.getState(workspaceStore);
    const input = getVectorLayer(layers, request.input.layerId);
    const other = request.other && getVectorLayer(layers, request.other.layerId);
    const {layerId} = await addDerivedLayer({
      name,
      crs: getOutputCrs(request.operation, mapProjection?.crs ?? input.crs, input, other),
      origin: 'analysis',
      async build(directory, {onPart}) {
        const {content, report} = await context.engine.call(
          runAnalysis,
          {...request, directory},
          {signal, onPart, onProgress: progress => set({progress})},
        );
        set({report});
        if (content.featureCount === 0) {
          throw new AppError('analysisResultEmpty', `${request.operation.type} gave no features`);
        }
        return content;
      },
    });
    if (request.operation.type === 'buffer') {
      await updateLayer<VectorLayer>(layerId, ({defaultStyle}) => ({
        defaultStyle: {...defaultStyle, fill: {...defaultStyle.fill, opacity: BUFFER_FILL_OPACITY}},
      }));
    }
    return layerId;
  }

  return {
    form: INITIAL_ANALYSIS_FORM,
    isRunning: false,
    progress: null,
    ...NO_OUTCOME,

    updateForm(patch) {
      set({form: {...get().form, ...patch}});
      get().dismissOutcome();
    },

    async run(request, layerName) {
      if (get().isRunning) {
        return;
      }
      controller = new AbortController();
      // Without a chosen input, the new topmost layer would become the default.
      const {form} = get();
      const input = {...form.input, layerId: request.input.layerId};
      const other = {...form.other, layerId: request.other?.layerId ?? form.other.layerId};
      set({isRunning: true, progress: null, form: {...form, input, other}, ...NO_OUTCOME});
      try {
        const resultLayerId = await addResultLayer(request, layerName, controller.signal);
        set({isRunning: false, resultLayerId, form: {...get().form, outputName: ''}});
      } catch (error) {
        set({isRunning: false, error: isCancellation(error) ? null : error});
      }
    },

    cancel: () => controller?.abort(),

    dismissOutcome() {
      if (!get().isRunning) {
        set(NO_OUTCOME);
      }
    },

    loadPreview: (request, signal) => context.engine.call(previewAnalysis, request, {signal}),
  };
});
