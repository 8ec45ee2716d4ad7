import { light } from '../../kit/lights';

export const CANVAS = light('#f6efe0 #f6efe0', '#d5cbb8 #97948b #55575a #1d2026', '#fffaf0');
