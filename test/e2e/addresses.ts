export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8181'

export const CONTENT_PORT = process.env.PORT ?? '4100'

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}/`

export const CONTENT_URL = `http://127.0.0.1:${CONTENT_PORT}/`
