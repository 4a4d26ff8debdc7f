import { createSlice, nanoid } from '@reduxjs/toolkit'

// A toast is `{ messageKey, values, action, isPersistent }`. `values` interpolates the message.
// `action` is `{ labelKey, screen, params }`, a navigation target. A persistent toast stays until
// the user dismisses it; any other expires, or is replaced by the next one.
export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      prepare: toast => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (toasts, { payload }) => [...toasts.filter(toast => toast.isPersistent), payload]
    },
    dismissToast: (toasts, { payload: id }) => toasts.filter(toast => toast.id !== id)
  },
  selectors: {
    selectVisibleToast: toasts => toasts.at(-1)
  }
})

export const { dismissToast, showToast } = toastsSlice.actions
export const { selectVisibleToast } = toastsSlice.selectors
