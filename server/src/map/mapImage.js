/** `width` and `height` are the CSS pixels at which the report page shows the map. */
export const MAP_IMAGE = { width: 360, height: 300, pixelRatio: 3, contentType: 'image/jpeg' }

/** The licences of the map data require these links on a page that shows the map. */
export const MAP_ATTRIBUTION_LINKS = [
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'GeoNames', url: 'https://www.geonames.org/' },
  { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' }
]
