export function createPreviewPlaceServices(): object {
  return {}
}
