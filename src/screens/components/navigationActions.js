/** Closes every screen above the tabs and selects the tab `name`. */
export function openTab(navigation, name) {
  navigation.navigate('Tabs', { screen: name }, { pop: true })
}

export function openEntryNote(navigation, { id, recording }) {
  navigation.navigate('Note', recording ? { recordingId: id } : { noteId: id })
}
