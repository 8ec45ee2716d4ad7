import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { skins } from '.';
import { services } from '..';
import { pickSkinFile, shareSkinFile } from '../media/deviceFiles';
import { mediaFolder } from '../media/mediaFolder';
import { pickMedia } from '../media/pickMedia';
import { createWorkshop } from './createWorkshop';

/** The companion's one instance. It needs an Activity, so the keyboard never imports it. */
export const workshop = createWorkshop(services.storage, {
  skins,
  mediaFolder,
  pickMedia,
  pickSkinFile,
  shareSkinFile,
  newId: randomUUID,
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
});
