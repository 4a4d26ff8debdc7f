import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'

import { createFormatters } from '../i18n/formatters'
import { i18n } from '../i18n/i18n'
import { createReadWriteLock } from '../tools/readWriteLock'
import { backupSlice } from './backup'
import { captureSlice, createCaptureRuntime } from './capture'
import { diaryApi } from './diary'
import { launchSlice } from './launch'
import { noteDraftSlice } from './notes'
import { preferencesSlice } from './preferences'
import { recordingsSlice } from './recordings'
import { toastsSlice } from './toasts'

function persistSlice(slice, storage) {
  // With a timeout, a slow read would be replaced by the defaults and then overwritten.
  return { [slice.name]: persistReducer({ key: slice.name, storage, timeout: 0 }, slice.reducer) }
}

/** Creates the store of one process. Thunks receive `dependencies` as their extra argument. */
export function createStore(services) {
  let onPreferencesLoaded
  const dependencies = {
    ...services,
    t: i18n.t,
    formatters: createFormatters(services.locale),
    // Held shared while audio files are played, shared or archived, and exclusively to replace one.
    audioFileLock: createReadWriteLock(),
    captureRuntime: createCaptureRuntime(),
    preferencesLoaded: new Promise(resolve => {
      onPreferencesLoaded = resolve
    })
  }

  const store = configureStore({
    reducer: combineSlices(
      backupSlice,
      captureSlice,
      diaryApi,
      launchSlice,
      recordingsSlice,
      toastsSlice,
      persistSlice(noteDraftSlice, services.keyValueStorage),
      persistSlice(preferencesSlice, services.keyValueStorage)
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached entry on each action, and redux-persist's actions hold functions.
        immutableCheck: false,
        serializableCheck: false
      }).concat(diaryApi.middleware)
  })
  persistStore(store, null, onPreferencesLoaded)
  return store
}
