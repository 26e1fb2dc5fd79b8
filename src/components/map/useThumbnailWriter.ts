import {useCallback, useEffect, useRef} from 'react';
import {AppState} from 'react-native';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {thumbnailStore} from '../../stores/map/thumbnailStore';
import {theme} from '../../theme';
import {graphics} from './graphics';
import {encodeThumbnail} from './skia/encodeThumbnail';
import type {ScenePicture} from './skia/MapScene';

/**
 * Returns an `onPicture` callback that saves the workspace's thumbnail when the map closes or the
 * app leaves the foreground, so that encoding never competes with the user's work.
 */
export function useThumbnailWriter(): (picture: ScenePicture | null) => void {
  const context = useWorkspaceContext();
  const unsavedPicture = useRef<ScenePicture | null>(null);

  const saveThumbnail = useCallback(() => {
    const picture = unsavedPicture.current;
    unsavedPicture.current = null;
    if (picture && picture.sheets.length > 0 && !context.closeSignal.aborted) {
      const {save} = context.getState(thumbnailStore);
      encodeThumbnail(graphics, picture, theme.colors.mapBackground)
        .then(base64 => save(context.workspaceId, base64))
        .catch(context.reportError);
    }
  }, [context]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        saveThumbnail();
      }
    });
    return () => subscription.remove();
  }, [saveThumbnail]);

  return picture => {
    if (picture) {
      unsavedPicture.current = picture;
    } else {
      saveThumbnail();
    }
  };
}
