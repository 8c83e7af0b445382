import { COLORS } from './mapTheme.js'

export const PARK_KINDS = [
  'park', 'national_park', 'nature_reserve', 'forest', 'wood', 'scrub', 'grass', 'meadow', 'garden', 'village_green',
  'cemetery', 'golf_course', 'pitch', 'playground', 'recreation_ground', 'allotments'
]
const INSTITUTION_KINDS = ['hospital', 'school', 'college', 'university', 'industrial', 'aerodrome']

const CASING_WIDTH = 1

/** Line widths in CSS pixels for the zooms from `minZoom` up. A width of 0 hides the line. */
const LINE_WIDTHS = [
  { minZoom: 15, highway: 11, majorRoad: 9, minorRoad: 6, serviceRoad: 2, path: 0.7, river: 3 },
  { minZoom: 14, highway: 7, majorRoad: 5.5, minorRoad: 3.2, serviceRoad: 1, path: 0.5, river: 2.5 },
  { minZoom: 12, highway: 4, majorRoad: 2.8, minorRoad: 1.2, serviceRoad: 0, path: 0, river: 2 },
  { minZoom: 6, highway: 1.6, majorRoad: 1, minorRoad: 0.6, serviceRoad: 0, path: 0, river: 1.4 },
  { minZoom: 0, highway: 0.5, majorRoad: 0.3, minorRoad: 0, serviceRoad: 0, path: 0, river: 0.8 }
]

const hasKind = (...kinds) => ({ kind }) => kinds.includes(kind)
const isServiceRoad = (properties) => properties.kind_detail === 'service'
const isMinorRoad = (properties) => properties.kind === 'minor_road' && !isServiceRoad(properties)
const isPath = (properties) => properties.kind === 'path' && !['sidewalk', 'crossing'].includes(properties.kind_detail)
const isSurfaceRail = (properties) => properties.kind === 'rail' && !properties.is_tunnel
const isAgreedBorder = ({ kind, disputed }) => kind === 'country' && !disputed

const createFillStyle = (layerName, filter, color) => ({ type: 'Polygon', layerName, filter, color })
const createLineStyle = (layerName, filter, color, width, dash = []) =>
  ({ type: 'LineString', layerName, filter, color, width, dash })

/** All casings come before all surfaces, so that roads merge at junctions. */
function listRoadStyles (widths) {
  const roads = [
    { filter: isServiceRoad, width: widths.serviceRoad, color: COLORS.white, casing: COLORS.minorRoadCasing },
    { filter: isMinorRoad, width: widths.minorRoad, color: COLORS.white, casing: COLORS.minorRoadCasing },
    { filter: hasKind('major_road'), width: widths.majorRoad, color: COLORS.majorRoad, casing: COLORS.majorRoadCasing },
    { filter: hasKind('highway'), width: widths.highway, color: COLORS.highway, casing: COLORS.highwayCasing }
  ].filter(({ width }) => width > 0)
  return [
    ...roads.map(({ filter, width, casing }) => createLineStyle('roads', filter, casing, width + CASING_WIDTH)),
    ...roads.map(({ filter, width, color }) => createLineStyle('roads', filter, color, width))
  ]
}

/** The styles of the base map at `zoom`, in drawing order. */
export function listBasemapStyles (zoom) {
  const widths = LINE_WIDTHS.find(({ minZoom }) => zoom >= minZoom)
  return [
    createFillStyle('earth', hasKind('earth'), COLORS.land),
    createFillStyle('landuse', hasKind('urban_area'), COLORS.urban),
    createFillStyle('landuse', hasKind(...INSTITUTION_KINDS), COLORS.institution),
    createFillStyle('landuse', hasKind(...PARK_KINDS), COLORS.park),
    createFillStyle('landuse', hasKind('beach', 'sand'), COLORS.sand),
    createFillStyle('landuse', hasKind('glacier'), COLORS.ice),
    createFillStyle('water', () => true, COLORS.water),
    createLineStyle('water', hasKind('river', 'canal'), COLORS.water, widths.river),
    createLineStyle('water', hasKind('stream'), COLORS.water, widths.river / 2),
    createFillStyle('buildings', hasKind('building'), COLORS.building),
    createLineStyle('boundaries', hasKind('region'), COLORS.boundary, 0.5, [3, 2]),
    createLineStyle('roads', isPath, COLORS.path, widths.path, [2, 2]),
    createLineStyle('roads', isSurfaceRail, COLORS.rail, 0.7),
    ...listRoadStyles(widths),
    createLineStyle('boundaries', isAgreedBorder, COLORS.boundary, zoom < 3 ? 0.5 : 1.1),
    createLineStyle('boundaries', ({ disputed }) => disputed, COLORS.boundary, 0.7, [2, 3])
  ].filter(({ width }) => width !== 0)
}
