import {
  CenteredTextSymbolizer,
  GeomType,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import { mapColors } from '@bikeskilog/core/look';
import {
  getPlaceKind,
  getStrokeScale,
  LINE_PAINTS,
  PAINTS,
  POLYGON_PAINTS,
  type Paint,
  type PaintName,
  type PlaceKind,
} from '@bikeskilog/core/tiles';

/** For each source layer that uses `paintName`, a filter that selects its features. */
function listSelectors(paintName: PaintName): { dataLayer: string; filter: Filter }[] {
  const isLine = 'width' in PAINTS[paintName];
  const expectedType = isLine ? GeomType.Line : GeomType.Polygon;
  return [...(isLine ? LINE_PAINTS : POLYGON_PAINTS)]
    .filter(([, paintByKind]) => [...paintByKind.values()].includes(paintName))
    .map(([dataLayer, paintByKind]) => ({
      dataLayer,
      filter: (_zoom, { geomType, props }) =>
        geomType === expectedType && (paintByKind.get(String(props.kind)) ?? paintByKind.get('*')) === paintName,
    }));
}

function createSymbolizer({ color, width, dash }: Paint) {
  if (width === undefined) return new PolygonSymbolizer({ fill: color });
  const getWidth = (zoom: number) => width * getStrokeScale(zoom);
  return new LineSymbolizer({ color, width: getWidth, dash, dashColor: color, dashWidth: getWidth });
}

const PAINT_NAMES = Object.keys(PAINTS) as PaintName[];

/** The app's map style, translated into the library's rules. */
export const PAINT_RULES: PaintRule[] = PAINT_NAMES.flatMap((paintName) => {
  const paint: Paint = PAINTS[paintName];
  const symbolizer = createSymbolizer(paint);
  return listSelectors(paintName).map((selector) => ({ ...selector, symbolizer, minzoom: paint.minLevel }));
});

const LABEL_SIZES_PX = { country: 12, town: 14, peak: 12, village: 12, line: 11 };
const LABEL_PADDING_PX = 10;
const LABELED_PAINTS: PaintName[] = ['path', 'lift', 'river', 'majorRoad', 'minorRoad'];
const MIN_LINE_LABEL_ZOOM = 15;

const getTextOptions = (kind: keyof typeof LABEL_SIZES_PX) => ({
  labelProps: ['name:en', 'name'],
  font: `600 ${LABEL_SIZES_PX[kind]}px Barlow, sans-serif`,
  fill: kind === 'country' || kind === 'line' ? mapColors.minorLabel : mapColors.label,
  stroke: mapColors.ground,
  width: 1.5,
  maxLineChars: 40,
});

/** A canvas does not wait for a font, so labels must not be laid out before this resolves. */
export const loadLabelFont = () => document.fonts.load(getTextOptions('town').font);

function createPlaceRule(dataLayer: string, kind: PlaceKind): LabelRule {
  const getMinZoom = (props: Record<string, unknown>) => Number(props.min_zoom) || 0;
  return {
    dataLayer,
    filter: (zoom, { props }) =>
      zoom >= getMinZoom(props) && getPlaceKind(dataLayer, props as Record<string, string>) === kind,
    sort: (a, b) => getMinZoom(a) - getMinZoom(b),
    symbolizer: new Padding(LABEL_PADDING_PX, new CenteredTextSymbolizer(getTextOptions(kind))),
  };
}

function createLineLabelRules(paintName: PaintName): LabelRule[] {
  const symbolizer = new LineLabelSymbolizer({ ...getTextOptions('line'), offset: 4 });
  return listSelectors(paintName).map((selector) => ({ ...selector, symbolizer, minzoom: MIN_LINE_LABEL_ZOOM }));
}

/** In order of priority. */
export const LABEL_RULES: LabelRule[] = [
  createPlaceRule('places', 'country'),
  createPlaceRule('places', 'town'),
  createPlaceRule('pois', 'peak'),
  createPlaceRule('places', 'village'),
  ...LABELED_PAINTS.flatMap(createLineLabelRules),
];
