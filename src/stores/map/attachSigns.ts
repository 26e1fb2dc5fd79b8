import {listSignCodes, type DisplayList} from '../../model/displayList';
import type {SignGraphic} from '../../model/symbols';
import type {AppContext} from '../context';
import {signStore} from './signStore';

function findGraphics(context: AppContext, codes: string[]): Record<string, SignGraphic> {
  const graphics: Record<string, SignGraphic> = {};
  for (const {code, graphic} of context.getState(signStore).catalogs.flatMap(({signs}) => signs)) {
    if (graphic && codes.includes(code)) {
      graphics[code] = graphic;
    }
  }
  return graphics;
}

/** Adds the signs that the items refer to. Catalogs are loaded only when one of them is needed. */
export async function attachSigns(
  context: AppContext,
  displayList: DisplayList,
): Promise<DisplayList> {
  const codes = listSignCodes(displayList.items);
  if (codes.length === 0) {
    return displayList;
  }
  if (Object.keys(findGraphics(context, codes)).length < codes.length) {
    await context.getState(signStore).load();
  }
  return {...displayList, signs: findGraphics(context, codes)};
}
