export function createOpenAction(entryId) {
  return { labelKey: 'general.open', screen: 'EntryDetail', params: { entryId } }
}

/** A toast about something that happened while the user may have been asleep or away. */
export function createNotice(messageKey, entryId, values) {
  return { messageKey, values, action: createOpenAction(entryId), isPersistent: true }
}
