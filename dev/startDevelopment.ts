import concurrently from 'concurrently'

const contentPort = process.env.PORT ?? '4000'
const previewPort = process.env.PREVIEW_PORT ?? '8081'
const contentUrl = `http://127.0.0.1:${contentPort}/`

console.log(`\nPreview         http://localhost:${previewPort}/\nContent server  ${contentUrl}manifest.json\n`)

concurrently(
  [
    { name: 'content', command: 'tsx dev/server/index.ts', env: { PORT: contentPort } },
    {
      name: 'preview',
      command: `npm start --silent --workspace dev -- --port ${previewPort}`,
      env: { EXPO_PUBLIC_CONTENT_URL: contentUrl }
    }
  ],
  { killOthersOn: ['failure', 'success'] }
).result.catch(() => (process.exitCode = 1))
