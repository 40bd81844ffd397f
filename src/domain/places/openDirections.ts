import type { ExternalLinks } from '../ports/device'
import { formatDegrees } from './formatCoordinates'
import type { Coordinates } from './geodesy'

/**
 * Hands `destination` to the device's maps app, or to a browser on an Android phone without one. The URL carries no
 * name, because some apps search for a label in place of the coordinates. Rejects when nothing can open it.
 */
export async function openDirections(links: ExternalLinks, platform: string, destination: Coordinates): Promise<void> {
  const query = `${formatDegrees(destination.lat)},${formatDegrees(destination.lng)}`
  if (platform === 'ios') return links.openUrl(`https://maps.apple.com/?daddr=${query}`)

  try {
    await links.openUrl(`geo:0,0?q=${query}`)
  } catch {
    await links.openUrl(`https://www.google.com/maps/dir/?api=1&destination=${query}`)
  }
}
