/* global CanvasKit */
// Skia's own web view polls every frame, keeps its WebGL context for good and shows sRGB as Display P3.
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';

const views = new Map();
let lastId = 0;

export function showPicture(nativeId, picture) {
  if (views.has(nativeId)) views.get(nativeId).show(picture);
  else picture.dispose();
}

export const sendPicture = showPicture;

function play(surface, picture) {
  const canvas = surface.getCanvas();
  canvas.clear(CanvasKit.TRANSPARENT);
  canvas.save();
  canvas.scale(window.devicePixelRatio, window.devicePixelRatio);
  canvas.drawPicture(picture.ref);
  canvas.restore();
  surface.flush();
}

/** Draws on the processor and keeps only the pixels, so it is none of the browser's 16 WebGL canvases. */
function stillPainter(element) {
  return {
    paint(picture) {
      const surface = CanvasKit.MakeSWCanvasSurface(element);
      play(surface, picture);
      surface.dispose();
    },
    close() {},
  };
}

function livePainter(element) {
  const handle = CanvasKit.GetWebGLContext(element, { antialias: 0, depth: 0 });
  const context = CanvasKit.MakeWebGLContext(handle);
  return {
    paint(picture) {
      const surface = CanvasKit.MakeOnScreenGLSurface(
        context,
        element.width,
        element.height,
        CanvasKit.ColorSpace.SRGB,
      );
      play(surface, picture);
      surface.delete();
    },
    close() {
      context.releaseResourcesAndAbandonContext();
      context.delete();
      CanvasKit.deleteContext(handle);
      element.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
    },
  };
}

function openView(holder, still) {
  const element = holder.appendChild(document.createElement('canvas'));
  element.style.cssText = 'display: block; width: 100%; height: 100%';
  const painter = (still ? stillPainter : livePainter)(element);
  let shown = null;
  return {
    show(picture) {
      shown?.dispose();
      shown = picture;
      painter.paint(picture);
    },
    resize(width, height) {
      element.width = Math.max(1, Math.round(width * window.devicePixelRatio));
      element.height = Math.max(1, Math.round(height * window.devicePixelRatio));
      if (shown) painter.paint(shown);
    },
    close() {
      shown?.dispose();
      painter.close();
      element.remove();
    },
  };
}

/** `still` is for pictures that seldom change, of which there may be any number. */
export function PictureView({ ref, width, height, top = 0, still = false }) {
  const holder = useRef(null);
  const [nativeId] = useState(() => ++lastId);
  useImperativeHandle(ref, () => ({ nativeId }), [nativeId]);

  useLayoutEffect(() => {
    views.set(nativeId, openView(holder.current, still));
    return () => {
      views.get(nativeId).close();
      views.delete(nativeId);
    };
  }, [nativeId, still]);
  useLayoutEffect(() => views.get(nativeId).resize(width, height), [nativeId, still, width, height]);

  return (
    <div ref={holder} style={{ position: 'absolute', left: 0, top, width, height, pointerEvents: 'none' }} />
  );
}
