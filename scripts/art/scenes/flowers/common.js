import { light } from '../../kit/lights';

export const tinted = (top, bottom) =>
  light(`${top} ${bottom}`, '#cfe3c4 #8fbd8a #4f8a5c #244a38', '#fffaf0');
