import {
  CenteredTextSymbolizer,
  GeomType,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import { colors, mapColors } from '@bikeskilog/core/look';

const createFilter =
  (geomType: GeomType, kinds?: string[]): Filter =>
  (_zoom, feature) =>
    feature.geomType === geomType && (!kinds || kinds.includes(String(feature.props.kind)));

const createFillRule = (dataLayer: string, fill: string, kinds?: string[]): PaintRule => ({
  dataLayer,
  filter: createFilter(GeomType.Polygon, kinds),
  symbolizer: new PolygonSymbolizer({ fill }),
});

const createLineRule = (dataLayer: string, color: string, width: number, kinds?: string[]): PaintRule => ({
  dataLayer,
  filter: createFilter(GeomType.Line, kinds),
  symbolizer: new LineSymbolizer({ color, width }),
});

export const PAINT_RULES: PaintRule[] = [
  createFillRule('earth', mapColors.ground),
  createFillRule('landuse', mapColors.forest, ['forest', 'wood']),
  createLineRule('contours', mapColors.contour, 1),
  createFillRule('water', mapColors.water),
  createLineRule('water', mapColors.water, 1),
  createLineRule('roads', mapColors.minorRoad, 1.2, ['minor_road', 'path']),
  createLineRule('roads', mapColors.majorRoad, 2, ['major_road', 'highway']),
];

export const LABEL_FONT = '600 13px Barlow';

export const LABEL_RULES: LabelRule[] = [
  {
    dataLayer: 'places',
    symbolizer: new CenteredTextSymbolizer({
      font: LABEL_FONT,
      fill: colors.secondary,
      stroke: colors.canvas,
      width: 1.5,
    }),
  },
];
