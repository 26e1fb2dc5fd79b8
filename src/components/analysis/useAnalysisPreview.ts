import {useEffect, useState} from 'react';
import {isCancellation} from '../../model/errors/AppError';
import type {AnalysisPreview, AnalysisRequest} from '../../model/protocol/analysis';
import {analysisStore} from '../../stores/analysis/analysisStore';
import {useStore} from '../../stores/context/useStore';

/** Lets the user finish typing a number. */
const PREVIEW_DELAY_MS = 200;

export interface PreviewState {
  /** The latest preview; it stays while the next one is computed. */
  preview: AnalysisPreview | null;
  hasFailed: boolean;
}

const NO_PREVIEW: PreviewState = {preview: null, hasFailed: false};

/** Previews `request` whenever its content changes; null shows none. A pause frees the engine. */
export function useAnalysisPreview(
  request: AnalysisRequest | null,
  isPaused: boolean,
): PreviewState {
  const loadPreview = useStore(analysisStore, state => state.loadPreview);
  const [state, setState] = useState(NO_PREVIEW);
  const requestJson = request && JSON.stringify(request);

  useEffect(() => {
    if (!requestJson) {
      setState(NO_PREVIEW);
      return undefined;
    }
    if (isPaused) {
      return undefined;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => {
      loadPreview(JSON.parse(requestJson), controller.signal).then(
        preview => setState({preview, hasFailed: false}),
        // Run shows the cause of a failure in full.
        error => isCancellation(error) || setState({preview: null, hasFailed: true}),
      );
    }, PREVIEW_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [requestJson, isPaused, loadPreview]);

  return requestJson ? state : NO_PREVIEW;
}
