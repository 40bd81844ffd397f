export type ContentClient = {
  /** Throws for a URL outside the content server. */
  resolveUrl: (relativeUrl: string) => string
  /** Rejects on a timeout, an error status, a body over `maxBytes` or malformed JSON. */
  fetchJson: (relativeUrl: string, maxBytes: number) => Promise<unknown>
}
