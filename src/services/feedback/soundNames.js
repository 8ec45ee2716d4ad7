export const SOUNDS = ['click', 'typewriter', 'pop', 'wood', 'chime', 'thock'];
