/** The colors by role, for the phone app and the web pages. Every foreground is at least 4.5:1 on the surfaces. */
export const colors = {
  canvas: '#0E1110',
  card: '#181C1A',
  raised: '#222725',
  hairline: '#343B38',
  text: '#F5F3EC',
  secondary: '#A9B0AB',
  action: '#9DBB98',
  onAction: '#0E1110',
  snow: '#9CC7DD',
  ok: '#9DBB98',
  soon: '#E3B869',
  due: '#EE8F73',
  track: '#F4D58D',
  uplift: '#8B9290',
} as const;

export const mapColors = {
  ground: '#1B201D',
  forest: '#1B2A21',
  contour: '#2B382F',
  indexContour: '#3A493D',
  water: '#2F5162',
  minorRoad: '#484F4B',
  majorRoad: '#5D645F',
} as const;
