import {theme} from '../../../src/theme';
import {defineAction} from '../defineAction';

/** These are drawn to the page's scale; `PageProperties` lists them in full-size rows. */
const REPORT_FRAME_SELECTOR = '[data-testid="reportFrame"]';
const FIELD_SELECTOR = 'input, textarea';
/** react-native-web gives every `Pressable` a `tabindex`. */
const CONTROL_SELECTOR = `${FIELD_SELECTOR}, [tabindex="0"], [role="button"], [role="slider"]`;
/** react-native-web sets `dir` on every `Text` that is not nested in another. */
const TEXT_SELECTOR = ':is(div, h1)[dir]';
/** Glyphs overhang their line by up to this many pixels without being cut. */
const MAX_OVERHANG = 4;
/** Measuring each word of a console or a licence would take many seconds. */
const MAX_CHECKED_TEXT_LENGTH = 500;

function findExposedElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(`#root :is(${selector})`)].filter(
    element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
}

function listControlDefects(control: HTMLElement): string[] {
  const isField = control.matches(FIELD_SELECTOR);
  const name = control.getAttribute('aria-label') ?? (isField ? '' : control.innerText.trim());
  const {offsetWidth: width, offsetHeight: height} = control;
  const isSmall = Math.min(width, height) < theme.sizes.touchTarget;
  const defects = [
    !isField && !control.role && 'has no role',
    !name && 'has no label',
    isSmall && !control.matches(REPORT_FRAME_SELECTOR) && `is only ${width} x ${height} dp`,
  ];
  return defects.filter(Boolean).map(defect => `control "${name}" ${defect}`);
}

function isTruncated({scrollWidth, clientWidth, scrollHeight, clientHeight}: HTMLElement): boolean {
  return scrollWidth > clientWidth || scrollHeight > clientHeight + MAX_OVERHANG;
}

function hasBrokenWord({firstChild}: HTMLElement): boolean {
  if (!(firstChild instanceof Text) || firstChild.length > MAX_CHECKED_TEXT_LENGTH) {
    return false;
  }
  return [...firstChild.data.matchAll(/\p{L}+/gu)].some(({0: word, index}) => {
    const range = document.createRange();
    range.setStart(firstChild, index);
    range.setEnd(firstChild, index + word.length);
    return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
  });
}

/** Describes each control that lacks a role, a label or a full touch target. */
export const findControlDefects = defineAction('findControlDefects', () =>
  findExposedElements(CONTROL_SELECTOR).flatMap(listControlDefects),
);

/** Returns the texts that end in an ellipsis or wrap inside a word. */
export const findClippedTexts = defineAction('findClippedTexts', () =>
  findExposedElements(TEXT_SELECTOR)
    .filter(element => isTruncated(element) || hasBrokenWord(element))
    .map(element => element.textContent),
);

/** True when a phone would show its keyboard. The code editor is a frame. */
export const isFieldFocused = defineAction(
  'isFieldFocused',
  () => document.activeElement?.matches(`${FIELD_SELECTOR}, iframe`) ?? false,
);
