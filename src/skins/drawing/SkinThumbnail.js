import { memo, useCallback } from 'react';

import { sampleGeometry } from '../../typing/layouts/sampleGeometry';
import { keysOnly, paintStill } from '../painting/still';
import { Sketch } from './Sketch';
import { useOutfit } from './useOutfit';
import { useStillImage } from './useStillImage';

const GEOMETRY = keysOnly(sampleGeometry(400));

const ASPECT = GEOMETRY.width / GEOMETRY.height;

/** The keyboard in small, still. Any number may be on screen. */
export const SkinThumbnail = memo(function SkinThumbnail({ skin, night, width }) {
  const outfit = useOutfit(skin, night);
  const image = useStillImage(outfit.background, { thumbnail: true });
  const height = width / ASPECT;
  const paint = useCallback(
    (pen) => pen.at({ scale: width / GEOMETRY.width }, () => paintStill(pen, outfit, GEOMETRY, { image })),
    [outfit, image, width],
  );
  const loading = image === undefined;
  return (
    <Sketch width={width} height={height} color={outfit.scheme.ground.color} paint={loading ? null : paint} />
  );
});
