import type {DisplayList, ImageItem} from '../../../model/displayList';
import type {Method} from '../../../model/protocol/method';
import type {WorkspaceContext} from '../../context';
import type {FrameRequest} from '../frameSource';

/** Calls a method that sends the images of a frame as parts, and returns the whole frame. */
export async function requestStreamedFrame<Params>(
  {context, signal, paintAhead}: FrameRequest & {context: WorkspaceContext},
  method: Method<Params, DisplayList>,
  params: Params,
): Promise<DisplayList> {
  const images: ImageItem[] = [];
  const displayList = await context.engine.call(method, params, {
    signal,
    onPart(image: ImageItem) {
      images.push(image);
      paintAhead?.(image);
    },
  });
  return {...displayList, items: [...images, ...displayList.items]};
}
