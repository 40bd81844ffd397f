export function createFakeDocumentServices(): object {
  return {}
}
