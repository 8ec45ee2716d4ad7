import { hasOwnMedia } from '../../skins/files/format';

const MEDIA_NAME = /^[0-9a-f]{32}\.[a-z0-9]{3,4}$/;

/** Where a skin's own photo or video is, or null when it is gone. */
export const locateMedia = async ({ localUri }, mediaFolder) =>
  MEDIA_NAME.test(localUri) ? mediaFolder.locate(localUri) : null;

/** The skin as it is drawn: with its media's `uri`, or without one on a solid colour. Never stored. */
export function shownSkin(skin, uri) {
  const { background } = skin;
  if (!hasOwnMedia(background)) return skin;
  if (uri) return { ...skin, background: { ...background, uri } };
  return {
    ...skin,
    missing: background.type,
    background: { type: 'color', value: background.value, localUri: null },
  };
}

export const missingMediaNotice = ({ name, missing }) =>
  `The ${missing} of “${name}” is missing, so it shows a solid color.`;
