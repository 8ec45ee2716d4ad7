import { findPicture } from '../catalogue';
import { Skia, loadData } from './skia';
import { useLoaded } from './useLoaded';

const loadImage = (source) =>
  loadData(source, (data) => {
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    return image;
  });

export const isGif = ({ type, localUri }) => type === 'video' && Boolean(localUri?.endsWith('.gif'));

function sourceOf(background, thumbnail) {
  if (background.type === 'artwork')
    return findPicture(background.value)?.[thumbnail ? 'thumbnail' : 'source']();
  return background.type === 'photo' || (thumbnail && isGif(background)) ? background.uri : null;
}

/** The background's picture: undefined while it loads, and null if it has none or that cannot be read. */
export const useStillImage = (background, { thumbnail = false } = {}) =>
  useLoaded(sourceOf(background, thumbnail), loadImage);
