export function createFakePlaceServices(): object {
  return {}
}
