import {useRef} from 'react';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {thumbnailStore} from '../../stores/map/thumbnailStore';
import {theme} from '../../theme';
import {graphics} from './graphics';
import {encodeThumbnail} from './skia/drawSheets';
import type {ScenePicture} from './skia/MapScene';

const IDLE_DELAY_MS = 1500;

/**
 * Returns an `onPicture` callback that saves the workspace's thumbnail when the map has been idle,
 * and when it closes.
 */
export function useThumbnailWriter(): (picture: ScenePicture | null) => void {
  const context = useWorkspaceContext();
  const pending = useRef<{picture: ScenePicture; timer: ReturnType<typeof setTimeout>} | null>(
    null,
  );

  function writePending(): void {
    const picture = pending.current?.picture;
    pending.current = null;
    if (picture && picture.sheets.length > 0 && !context.closeSignal.aborted) {
      const base64 = encodeThumbnail(graphics.skia, picture, theme.colors.mapBackground);
      context.getState(thumbnailStore).save(context.workspaceId, base64).catch(context.reportError);
    }
  }

  return picture => {
    clearTimeout(pending.current?.timer);
    if (picture) {
      pending.current = {picture, timer: setTimeout(writePending, IDLE_DELAY_MS)};
    } else {
      writePending();
    }
  };
}
