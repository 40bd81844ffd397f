import { readFileSync } from 'node:fs'

import { create as parseFont, type Font } from 'fontkit'

import { FONT_MODULES, type TextStyle } from './style'

// Line breaks, soft hyphens and zero-width characters need no glyph.
const INVISIBLE_CHARACTER = /[\n\p{Default_Ignorable_Code_Point}]/u

const fonts = new Map(
  Object.entries(FONT_MODULES).map(([name, modulePath]) => [
    name,
    parseFont(readFileSync(require.resolve(modulePath))) as Font
  ])
)

/** The first character of `text` that would print as an empty box. */
export function findMissingCharacter(text: string, fontName: TextStyle['font']): string | undefined {
  const font = fonts.get(fontName)

  return Array.from(text).find(
    character => !INVISIBLE_CHARACTER.test(character) && !font?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
  )
}
