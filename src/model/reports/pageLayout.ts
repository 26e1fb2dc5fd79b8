import {constrainBox} from './frameGeometry';
import {
  getPageBox,
  insetBox,
  PAGE_MARGIN_MM,
  type Box,
  type FrameType,
  type PageSetup,
  type Report,
} from './report';

/** All in millimeters. */
const GAP = 4;
const TITLE_HEIGHT = 12;
const NOTE_HEIGHT = 5;
const PANEL_HEIGHT = 42;
const PANEL_WIDTH = 58;
const SCALE_BAR_HEIGHT = 15;
const ARROW_SIZE = {width: 12, height: 18};
const NEW_FRAME_SIZES: Record<FrameType, {width: number; height: number}> = {
  map: {width: 80, height: 70},
  legend: {width: PANEL_WIDTH, height: 60},
  title: {width: 140, height: TITLE_HEIGHT},
  text: {width: 80, height: 20},
  scaleBar: {width: PANEL_WIDTH, height: SCALE_BAR_HEIGHT},
  northArrow: ARROW_SIZE,
  table: {width: 150, height: 60},
};

export type DefaultLayout = Record<Exclude<FrameType, 'table'>, Box>;

/** The map takes most of the page, with the legend under it in portrait and beside it otherwise. */
export function getDefaultLayout(setup: PageSetup): DefaultLayout {
  const {x, y, width, height} = insetBox(getPageBox(setup), PAGE_MARGIN_MM);
  const top = y + TITLE_HEIGHT + GAP / 2;
  const bottom = y + height - NOTE_HEIGHT - GAP / 2;
  const panelX = x + width - PANEL_WIDTH;
  const scaleBarY = bottom - SCALE_BAR_HEIGHT;
  const arrowY = scaleBarY - GAP / 2 - ARROW_SIZE.height;
  const common = {
    title: {x, y, width, height: TITLE_HEIGHT},
    text: {x, y: y + height - NOTE_HEIGHT, width, height: NOTE_HEIGHT},
    scaleBar: {x: panelX, y: scaleBarY, width: PANEL_WIDTH, height: SCALE_BAR_HEIGHT},
    northArrow: {x: panelX + (PANEL_WIDTH - ARROW_SIZE.width) / 2, y: arrowY, ...ARROW_SIZE},
  };
  const mainWidth = width - PANEL_WIDTH - GAP;
  if (setup.orientation === 'landscape') {
    return {
      map: {x, y: top, width: mainWidth, height: bottom - top},
      legend: {x: panelX, y: top, width: PANEL_WIDTH, height: arrowY - GAP - top},
      ...common,
    };
  }
  const panelY = bottom - PANEL_HEIGHT;
  return {
    map: {x, y: top, width, height: panelY - GAP / 2 - top},
    legend: {x, y: panelY, width: mainWidth, height: PANEL_HEIGHT},
    ...common,
  };
}

/** Returns where an added frame appears: in the middle of the page. */
export function getNewFrameBox(type: FrameType, setup: PageSetup): Box {
  const page = getPageBox(setup);
  const {width, height} = NEW_FRAME_SIZES[type];
  return {
    x: Math.round((page.width - width) / 2),
    y: Math.round((page.height - height) / 2),
    width,
    height,
  };
}

function isSameBox(first: Box, second: Box): boolean {
  return (['x', 'y', 'width', 'height'] as const).every(key => first[key] === second[key]);
}

/** Frames that are all in their default places take the new ones; otherwise they are stretched. */
export function changePageSetup(report: Report, {pageSize, orientation}: PageSetup): Report {
  const setup = {pageSize, orientation};
  const [oldLayout, newLayout] = [getDefaultLayout(report), getDefaultLayout(setup)];
  const isDefault = report.frames.every(
    frame => frame.type !== 'table' && isSameBox(frame, oldLayout[frame.type]),
  );
  const newPage = getPageBox(setup);
  const from = insetBox(getPageBox(report), PAGE_MARGIN_MM);
  const to = insetBox(newPage, PAGE_MARGIN_MM);
  const [scaleX, scaleY] = [to.width / from.width, to.height / from.height];
  const stretchBox = ({x, y, width, height}: Box): Box => ({
    x: to.x + (x - from.x) * scaleX,
    y: to.y + (y - from.y) * scaleY,
    width: width * scaleX,
    height: height * scaleY,
  });
  const frames = report.frames.map(frame => ({
    ...frame,
    ...(isDefault && frame.type !== 'table'
      ? newLayout[frame.type]
      : constrainBox(stretchBox(frame), newPage)),
  }));
  return {...report, ...setup, frames};
}
