import { ScrollView, StatusBar } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useStyles } from '../../styles'

/** A dark frame for what is shown in place of the app, outside navigation. */
export function BlockingMessage({ children }) {
  const styles = useStyles(createStyles)
  return (
    <SafeAreaView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  )
}

function createStyles({ colors }) {
  return { root: { flex: 1, backgroundColor: colors.background }, content: { flexGrow: 1 } }
}
