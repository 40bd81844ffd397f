/** A PDF is outside content: its links may open a browser, the dialer or mail, and no other app. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|tel:|mailto:)/i.test(url)
}
