import sharp from 'sharp';

/** A single-color image, to be encoded by the caller. */
export const createImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#8a6d4b' } });
