import { createAsyncStorage } from '@react-native-async-storage/async-storage'

export function createKeyValueStorage() {
  const { getItem, setItem, removeItem } = createAsyncStorage('preferences')
  return { getItem, setItem, removeItem }
}
