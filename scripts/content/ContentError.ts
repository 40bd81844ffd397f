/** An invalid value in content/. Commands print its message without a stack trace. */
export class ContentError extends Error {
  override name = 'ContentError'
}
