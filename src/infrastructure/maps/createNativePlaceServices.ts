export function createNativePlaceServices(): object {
  return {}
}
