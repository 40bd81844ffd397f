export type KeyValueStorage = {
  getString: (key: string) => string | undefined
  setString: (key: string, value: string) => void
}
