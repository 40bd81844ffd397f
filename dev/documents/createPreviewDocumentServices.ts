export function createPreviewDocumentServices(): object {
  return {}
}
