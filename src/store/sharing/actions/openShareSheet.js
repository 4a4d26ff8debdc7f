import { showToast } from '../../toasts'

/** `request` is `{ paths, message, subject }`. Returns at once: the share may never settle. */
export function openShareSheet(request) {
  return (dispatch, getState, { sharer }) => {
    sharer.share(request).catch(() => dispatch(showToast({ messageKey: 'general.shareFailed' })))
  }
}
