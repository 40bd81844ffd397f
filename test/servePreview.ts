import express from 'express'

const root = 'dist/preview'

express()
  .use(express.static(root))
  .use((_request, response) => response.sendFile('index.html', { root }))
  .listen(Number(process.env.PORT), '127.0.0.1')
