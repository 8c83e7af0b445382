import { PARK_KINDS } from './basemapStyles.js'
import { COLORS, FONTS } from './mapTheme.js'
import { listSceneFeatures } from './tiles.js'

const TEXT_STYLES = {
  majorPlace: { fontFamily: FONTS.bold, fontSize: 13, color: COLORS.text },
  place: { fontFamily: FONTS.medium, fontSize: 11, color: COLORS.text },
  area: { fontFamily: FONTS.bold, fontSize: 10, color: COLORS.textSecondary },
  street: { fontFamily: FONTS.medium, fontSize: 10, color: COLORS.text },
  route: { fontFamily: FONTS.medium, fontSize: 9, color: COLORS.textSecondary },
  water: { fontFamily: FONTS.italic, fontSize: 10.5, color: COLORS.waterText },
  park: { fontFamily: FONTS.italic, fontSize: 10, color: COLORS.parkText },
  landmark: { fontFamily: FONTS.italic, fontSize: 10, color: COLORS.textSecondary }
}

const LANDMARK_KINDS = ['station', 'aerodrome', 'hospital', 'university', 'school', 'stadium', 'museum', 'mall']
const STREET_KINDS = ['highway', 'major_road', 'minor_road']

// The scripts of the bundled font. Other characters would be drawn as empty boxes.
const DRAWABLE_TEXT_PATTERN = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\u0020-\u036F\u2010-\u2027]+$/u

function getName (properties) {
  return [properties['name:en'], properties.name].find((name) => name && DRAWABLE_TEXT_PATTERN.test(name))
}

const getAreaName = (properties) => getName(properties)?.toUpperCase()
const getRouteNumber = ({ ref }) => getName({ name: ref?.toString().split(';')[0] })

function selectFeatures (features, type, kinds) {
  return features.filter((feature) => feature.type === type && kinds.includes(feature.properties.kind))
}

function sortByDistance (features, { width, height }) {
  const getDistance = ({ geometry }) =>
    Math.min(...geometry.flat().map(({ x, y }) => Math.hypot(x - width / 2, y - height / 2)))
  const distanceByFeature = new Map(features.map((feature) => [feature, getDistance(feature)]))
  return features.toSorted((first, second) => distanceByFeature.get(first) - distanceByFeature.get(second))
}

function createGroup (features, { getText = getName, ...options }) {
  const labels = features.map(({ properties, geometry }) => ({ text: getText(properties), geometry }))
  return { ...options, labels: labels.filter(({ text }) => text) }
}

/**
 * What `scene` could label, as groups of `{ labels, placement, style, maxCount }`.
 * Groups, and the labels within each, are in descending priority.
 */
export function listLabelGroups (scene) {
  const [places, roads, water, pois] = ['places', 'roads', 'water', 'pois']
    .map((layerName) => listSceneFeatures(scene, layerName))
  places.sort((first, second) => (second.properties.population ?? 0) - (first.properties.population ?? 0))
  const localities = selectFeatures(places, 'Point', ['locality'])
  const nearestLocality = sortByDistance(localities, scene.viewport).slice(0, 1)
  const areas = selectFeatures(places, 'Point', ['country', 'macrohood', 'neighbourhood'])
  const streets = sortByDistance(selectFeatures(roads, 'LineString', STREET_KINDS), scene.viewport)
  const waterBodies = selectFeatures(water, 'Point', ['ocean', 'sea', 'bay', 'lake', 'water'])
  const rivers = selectFeatures(water, 'LineString', ['river', 'canal'])
  const parks = selectFeatures(pois, 'Point', PARK_KINDS)
  const landmarks = selectFeatures(pois, 'Point', LANDMARK_KINDS)
  return [
    createGroup(localities.slice(0, 1), { placement: 'priorityDot', style: TEXT_STYLES.majorPlace, maxCount: 1 }),
    createGroup(nearestLocality, { placement: 'priorityDot', style: TEXT_STYLES.place, maxCount: 1 }),
    createGroup(localities, { placement: 'dot', style: TEXT_STYLES.place, maxCount: 14 }),
    createGroup(streets, { placement: 'line', style: TEXT_STYLES.street, maxCount: 12 }),
    createGroup(areas, { placement: 'center', style: TEXT_STYLES.area, maxCount: 6, getText: getAreaName }),
    createGroup(waterBodies, { placement: 'center', style: TEXT_STYLES.water, maxCount: 3 }),
    createGroup(streets, { placement: 'shield', style: TEXT_STYLES.route, maxCount: 4, getText: getRouteNumber }),
    createGroup(rivers, { placement: 'line', style: TEXT_STYLES.water, maxCount: 2 }),
    createGroup(parks, { placement: 'center', style: TEXT_STYLES.park, maxCount: 2 }),
    createGroup(landmarks, { placement: 'dot', style: TEXT_STYLES.landmark, maxCount: 3 })
  ]
}
