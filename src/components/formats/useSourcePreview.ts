import {useEffect, useState} from 'react';
import {serializeError, type SerializedError} from '../../model/errors/AppError';
import {previewSource, type SourcePreview} from '../../model/protocol/formats';
import type {FileSource} from '../../model/source';
import {useWorkspaceContext} from '../../stores/context/useStore';

interface PreviewState {
  /** The latest preview; while `isLoading`, that of an earlier source. */
  preview: SourcePreview | null;
  error: SerializedError | null;
  isLoading: boolean;
}

/** Keep the identity of `source` while it is unchanged. */
export function useSourcePreview(source: FileSource): PreviewState {
  const {engine} = useWorkspaceContext();
  const [result, setResult] = useState<Omit<PreviewState, 'isLoading'> & {source: FileSource}>();
  useEffect(() => {
    const controller = new AbortController();
    const finishLoading = (preview: SourcePreview | null, error: SerializedError | null) => {
      if (!controller.signal.aborted) {
        setResult({source, preview, error});
      }
    };
    engine.call(previewSource, {source}, {signal: controller.signal}).then(
      preview => finishLoading(preview, preview.error),
      error => finishLoading(null, serializeError(error)),
    );
    return () => controller.abort();
  }, [engine, source]);
  const isLoading = result?.source !== source;
  return {preview: result?.preview ?? null, error: isLoading ? null : result.error, isLoading};
}
