// Relative to the working directory, which npm sets to the project root.
export const CONTENT_DIRECTORY = 'content'
export const BUNDLED_CONTENT_DIRECTORY = 'assets/content'
export const ASSETS_DIRECTORY = 'assets'
export const DEFAULT_OUTPUT_DIRECTORY = 'dist/content'
