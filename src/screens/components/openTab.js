/** Closes every screen above the tabs and selects the tab `name`. */
export function openTab(navigation, name, params) {
  navigation.navigate('Tabs', { screen: name, params }, { pop: true })
}
