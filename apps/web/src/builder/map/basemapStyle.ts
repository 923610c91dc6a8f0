import {
  CenteredTextSymbolizer,
  GeomType,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import { mapColors } from '@bikeskilog/core/look';
import {
  getPlaceKind,
  getStrokeScale,
  LABEL_STYLES,
  LINE_LABEL_MIN_ZOOMS,
  LINE_PAINTS,
  PAINTS,
  POLYGON_PAINTS,
  type LabelKind,
  type Paint,
  type PaintName,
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

const getTextOptions = (kind: LabelKind) => ({
  labelProps: ['name:en', 'name'],
  font: `600 ${LABEL_STYLES[kind].fontSize}px Barlow, sans-serif`,
  fill: LABEL_STYLES[kind].color,
  stroke: mapColors.ground,
  width: 1.5,
});

/** A canvas does not wait for a font, so labels must not be laid out before this resolves. */
export const loadLabelFont = () => document.fonts.load(getTextOptions('town').font);

function createPlaceRule(dataLayer: string, kind: LabelKind): LabelRule {
  const getMinZoom = (props: Record<string, unknown>) => Number(props.min_zoom) || 0;
  return {
    dataLayer,
    filter: (zoom, { props }) =>
      zoom >= getMinZoom(props) && getPlaceKind(dataLayer, props as Record<string, string>) === kind,
    sort: (a, b) => getMinZoom(a) - getMinZoom(b),
    symbolizer: new CenteredTextSymbolizer(getTextOptions(kind)),
  };
}

function createLineLabelRules(paintName: PaintName): LabelRule[] {
  const minzoom = LINE_LABEL_MIN_ZOOMS[paintName];
  const symbolizer = new LineLabelSymbolizer({ ...getTextOptions('line'), offset: 4 });
  return minzoom ? listSelectors(paintName).map((selector) => ({ ...selector, symbolizer, minzoom })) : [];
}

/** In order of priority. */
export const LABEL_RULES: LabelRule[] = [
  createPlaceRule('places', 'country'),
  createPlaceRule('places', 'town'),
  createPlaceRule('pois', 'peak'),
  createPlaceRule('places', 'village'),
  ...PAINT_NAMES.flatMap(createLineLabelRules),
];
