import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useRef, useState} from 'react';
import {findMainMap, type ReportFrame} from '../../model/reports/report';
import type {Size} from '../../model/viewport';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {drawFrame} from '../../stores/reports/drawFrame';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {graphics} from '../map/graphics';
import {paintFrame} from './paintFrame';

/** 190 dpi: sharp at the largest zoom of a phone, and 9 MB for a map that fills an A4 page. */
const PIXEL_RATIO = 1.5;
/** Lets typing pause before a frame is drawn again. */
const REDRAW_DELAY_MS = 120;
/** The UI thread may still draw an image for a moment after it has been replaced. */
const IMAGE_DISPOSAL_DELAY_MS = 1000;

export interface FramePicture {
  image: SkImage;
  /** Of the frame when it was painted, in millimeters. */
  size: Size;
  problems: string[];
}

/** Changes whenever the frame looks different. Its position on the page is no part of that. */
function getAppearanceKey({type, width, height, props}: ReportFrame, frames: ReportFrame[]) {
  const describesMap = type === 'legend' || type === 'scaleBar' || type === 'northArrow';
  return JSON.stringify([width, height, props, describesMap && findMainMap(frames)?.props]);
}

/** Keeps a picture of `frame` current. The previous one stays while `isDrawing`. */
export function useFramePicture(
  frame: ReportFrame,
  frames: ReportFrame[],
): {picture: FramePicture | null; isDrawing: boolean} {
  const context = useWorkspaceContext();
  const layers = useStore(workspaceStore, state => state.layers);
  const key = getAppearanceKey(frame, frames);
  const [picture, setPicture] = useState<FramePicture | null>(null);
  const [finishedKey, setFinishedKey] = useState<string | null>(null);
  const latest = useRef({frame, frames});
  useEffect(() => {
    latest.current = {frame, frames};
  });

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    async function redrawPicture(): Promise<void> {
      const source = latest.current;
      const target = {medium: 'screen', pixelRatio: PIXEL_RATIO, signal} as const;
      const {drawing, problems} = await drawFrame(context, source.frame, source.frames, target);
      const image = await paintFrame(graphics, drawing, PIXEL_RATIO);
      if (signal.aborted) {
        image.dispose();
      } else {
        setPicture({image, size: source.frame, problems});
      }
    }
    const timer = setTimeout(async () => {
      await redrawPicture().catch(context.reportError);
      if (!signal.aborted) {
        setFinishedKey(key);
      }
    }, REDRAW_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [context, key, layers]);

  useEffect(
    () => () => {
      setTimeout(() => picture?.image.dispose(), IMAGE_DISPOSAL_DELAY_MS);
    },
    [picture],
  );

  return {picture, isDrawing: finishedKey !== key};
}
