import { services } from '../../../services';

export const refuseImages = () => services.notices.post("Not sent: this app doesn't accept images");

/** Photographs `view` and hands the PNG to the field that the text came from. Resolves to whether it was taken. */
export async function sendStamp(keyboard, { view, size, fieldId }) {
  const { captureRef, releaseCapture } = require('react-native-view-shot'); // Styles alone do not need it.
  const isSameField = () => keyboard.view.getState().fieldId === fieldId;
  let uri;
  try {
    uri = await captureRef(view, { format: 'png', result: 'tmpfile', ...size });
    if (!isSameField()) return false;
    const taken = await keyboard.commitImage(uri);
    if (!taken) refuseImages();
    return taken;
  } catch {
    if (isSameField()) services.notices.post('Could not make the stamp. Check your free storage.');
    return false;
  } finally {
    // The host has made its own copy for the receiving app by now.
    if (uri) releaseCapture(uri);
  }
}
