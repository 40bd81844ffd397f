import { createPreviewApp } from './createPreviewApp'

createPreviewApp().listen(Number(process.env.PORT), '127.0.0.1')
