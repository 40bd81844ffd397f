/**
 * "x,y x,y …" on the 1200 × 600 canvas; a smooth spline joins the points. "x,y!" is a corner.
 * "x,30%" lies on the body, 30% of the way from back to belly. A list of only such points follows the body's form.
 */
export type Points = string

/** "#rrggbb". */
export type Color = string

/** Colors separated by spaces, evenly spaced or each with a percentage: "0:#223344 40:#8899aa 70:#ffffff". */
export type Gradient = string

export type Range = readonly [number, number]

/** A constant width, or a profile from start to end such as [0, 12, 0]. */
export type Width = number | readonly number[]

export type FishDrawing = {
  body: Body
  /** Omit for smooth skin. */
  scales?: Scales
  head: Head
  /** The tail fin, which the end of the body fades into. Its `edge` runs from the upper tip to the lower. */
  caudal?: Omit<Fin, 'base' | 'layer' | 'isMirrored'>
  /** Painted in order within each layer. */
  fins: Fin[]
  finlets?: Finlets[]
  lateralLine?: { points: Points; color?: Color; width?: number; opacity?: number; isSolid?: boolean }
  /** Painted in order within each layer. */
  marks?: Mark[]
  inset?: Inset
}

/** A detail from another view, such as a head from above. Its body fades out over `tailBlend`. */
export type Inset = {
  drawing: Omit<FishDrawing, 'inset'>
  /** The canvas position of the point 0,300 of `drawing`. */
  origin: Points
  scale: number
}

export type Body = {
  /** From the snout along the back to the base of the tail fin. */
  dorsal: Points
  /** From the snout or lower jaw along the belly. Omit to mirror `dorsal` about y = 300, for a top view. */
  ventral?: Points
  /** From back to belly. */
  colors: Gradient
  /** A very dark shade of the body, for outlines and shadows. */
  lineColor: Color
  /** 0 is matte and 1 is polished metal. Default 0.5. */
  sheen?: number
  /** Tints that shimmer along the flank, from upper to lower. */
  iridescence?: readonly Color[]
  /** The strength of the shading that rounds the body. Default 1; about 0.5 for flat fish. */
  volume?: number
  /** The strength of the skin's fine speckle. Default 1. */
  grain?: number
  /** The length over which the body fades into the tail fin. Default 52. */
  tailBlend?: number
}

export type Scales = {
  /** The height of a scale at the deepest part: 7 tiny, 18 ordinary, 40 for a tarpon. */
  size: number
  /** `ganoid` is a gar's diamond plates. Default `round`. */
  kind?: 'round' | 'ganoid'
  /** Contrast. Default 1. */
  strength?: number
  edgeColor?: Color
  /** A dot on each scale between two percentages of the depth; the dots form rows. */
  centers?: { color: Color; levels: Range; opacity?: number }
}

export type Head = {
  eyes: [Eye, ...Eye[]]
  mouth?: Mouth
  /** The rear edge of the gill cover, from top to throat. Scales start behind it. */
  gillCover?: Points
  /** The rear edge of the cheek, from top to bottom. */
  preopercle?: Points
  /** One point for each nostril. */
  nostrils?: Points
  /** A shark's slits, spaced evenly from `first` to `last`, each from top to bottom. Default count 5. */
  gillSlits?: { first: Points; last: Points; count?: number }
}

export type Eye = {
  center: Points
  radius: number
  iris: Color
  /** The pupil's share of the radius. Default 0.58. */
  pupilSize?: number
  /** A vertical slit, as in many sharks. */
  hasSlitPupil?: boolean
  /** Height divided by width. Default 1. */
  aspect?: number
}

export type Mouth = {
  /** The lower edge of the upper jaw, from the front to the corner of the mouth. */
  line: Points
  /**
   * Opens the mouth: the upper edge of the lower jaw, from its tip to the same corner.
   * `line` must then start at the first point of `body.dorsal`, and `lowerLine` at the first of `body.ventral`.
   */
  lowerLine?: Points
  /** Lip thickness. Default 7; 0 for sharks and billfish. */
  lips?: number
  lipColor?: Color
  /** The height of the rear end of the upper jaw's plate. Default 0, none. */
  maxilla?: number
  insideColor?: Color
  teeth?: Teeth[]
}

export type Teeth = {
  jaw: 'upper' | 'lower' | 'both'
  count: number
  length: number
  /** Percentages of the jaw from its front. Default [10, 70]. */
  span?: Range
  /** Blunt incisors. */
  isBlunt?: boolean
}

export type FinBorder = { color: Color; width: number; opacity?: number; blur?: number }

export type Fin = {
  /**
   * `rayed` (default) has spines, soft rays or both. `sickle` is stiff, with its rays gathered into a pointed lobe.
   * `fleshy` has no rays and merges with the body: sharks' fins and adipose fins.
   */
  kind?: 'rayed' | 'sickle' | 'fleshy'
  /** From the leading end to the trailing end: "350,0% 560,0%" on the back, "700,100% 780,100%" on the belly. */
  base: Points
  /** The free edge, from the tip of the first ray to the tip of the last. */
  edge: Points
  /** Points that curve the leading side, from base to tip, without either end. */
  front?: Points
  /** The same for the trailing side; on the tail fin, the lower side. */
  rear?: Points
  /** From base to edge. */
  colors: Gradient
  spines?: number
  /** Soft rays, behind the spines. Default 0 with spines, otherwise 16. */
  rays?: number
  /** The percentage of `base` and of `edge` that the spines take in a fin that also has rays. */
  spineShare?: number
  /** How far the membrane dips between spines, as a share of their length. Default 0.24; 0.8 for a lionfish. */
  notch?: number
  /** Default 3.6, or 5.4 for up to three spines. */
  spineWidth?: number
  rayColor?: Color
  /** Contrast of the rays. Default 1. */
  rayStrength?: number
  /** The radius of the corners. Default 12 for `rayed`, 3 for `sickle` and 6 for `fleshy`. */
  rounding?: number
  opacity?: number
  /** Default: `behind` for a base at 0% or 100%, otherwise `front`, with a cast shadow. */
  layer?: 'behind' | 'front'
  /** Bands along `edge`, painted in order: list the widest first. */
  margins?: FinBorder[]
  /** A band along the leading side; on the tail fin, along both sides. */
  leadingEdge?: FinBorder
  /** Colors `width` around the first point of `edge`; on the tail fin, around both tips. */
  tip?: FinBorder
  /** Bands across the rays. `isDotted` breaks them into a dot on each ray. */
  bands?: FinBorder & { count: number; isDotted?: boolean }
  /** Clipped to the fin. A pattern without a `region` covers the whole fin. */
  marks?: Mark[]
  /** Repeats the fin mirrored about y = 300, for a top view. */
  isMirrored?: boolean
}

export type Finlets = {
  side: 'dorsal' | 'ventral' | 'both'
  /** From the first x to the last. */
  span: Range
  count: number
  size: number
  color: Color
  edgeColor?: Color
}

export type MarkStyle = {
  color: Color
  opacity?: number
  /** Softens the edge: 1 is nearly crisp, 4 soft, 15 a wash. */
  blur?: number
  /** Makes the edge irregular by about this distance. */
  roughness?: number
  /** A border around each shape, such as the ring of an ocellus. */
  ring?: FinBorder
  /**
   * `skin` (default) lies under the scales and the shading, and `surface` over them; both are clipped to the body.
   * `behind` and `front` are not clipped: they lie behind or in front of the whole fish.
   */
  layer?: 'behind' | 'skin' | 'surface' | 'front'
  /** Repeats the mark mirrored about y = 300, for a top view. */
  isMirrored?: boolean
}

type Field = {
  /** A polygon with straight sides, which follow the body if all points are percentages. Default: everywhere. */
  region?: Points
  /** Change it for another arrangement. */
  seed?: number
}

/** Amplitude and wavelength. */
type Wave = { wave?: Range }

export type MarkShape =
  /** A closed spline. `gradient` replaces `color`, from the first point of `axis` to the second. */
  | { kind: 'shape'; points: Points; gradient?: { colors: Gradient; axis: Points } }
  /** One line for each list of points: stripes, barbels, filaments. `dash` is a length and a gap. */
  | ({ kind: 'stroke'; points: Points | Points[]; width: Width; dash?: Range } & Wave)
  /** A bar or saddle at each x, between two percentages of the depth. `slant` and `bend` move its foot and middle. */
  | ({ kind: 'bars'; x: number[]; levels: Range; width: Width; slant?: number; bend?: number; dash?: Range } & Wave)
  /** A stripe at each percentage of the depth. `rise` lifts its rear end by that percentage. */
  | ({ kind: 'stripes'; levels: number[]; span: Range; width: Width; rise?: number; dash?: Range } & Wave)
  /** A spot at each of `points`. `stretch` is width divided by height, and `angle` is in degrees. */
  | { kind: 'spot'; points: Points; radius: number; stretch?: number; angle?: number }
  /** Up to `count` scattered spots, at least `gap` apart. With `roughness`, blotches. */
  | ({ kind: 'spots'; count: number; radius: Range; gap?: number; stretch?: number; angle?: number } & Field)
  /** Cloudy patches of about `size` that cover about `coverage` (0 to 1, default 0.4) of the region. */
  | ({ kind: 'mottling'; size: number; coverage?: number; stretch?: number } & Field)
  /** Up to `count` short winding lines. */
  | ({ kind: 'vermiculation'; count: number; length: number; width: number } & Field)
  /** A net with cells of about `size` and lines of `width`. `fillsCells` paints the cells and leaves the net. */
  | ({ kind: 'reticulation'; size: number; width: number; stretch?: number; fillsCells?: boolean } & Field)
  /** Pointed teeth along a line: a saw, thorns, chin barbels. A negative `length` puts them on the other side. */
  | { kind: 'fringe'; points: Points; count: number; length: number; width: number; slant?: number }
  /** A jack's row of bony plates. `width` is the height of the row. */
  | { kind: 'scutes'; points: Points; count: number; width: Width }
  /** A lit ridge with a shadow under it: a keel, a brow, a fold. */
  | { kind: 'ridge'; points: Points; width: number }
  /** A remora's disc along a line, with `count` slats. */
  | { kind: 'disc'; points: Points; width: number; count: number }

export type Mark = MarkShape & MarkStyle
