import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'
import { Divider, ListRow, Text } from '../../ui'
import { Screen } from '../components'
import licenses from './licenses.json'

export function LicensesScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <Screen title={t('settings.licenses.title')} layout="fill">
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text color="secondaryText" style={styles.intro}>
            {t('settings.licenses.intro')}
          </Text>
        }
        renderItem={({ item: { name, license } }) => (
          <ListRow
            title={name}
            description={license}
            onPress={() => navigation.navigate('License', { name })}
          />
        )}
      />
    </Screen>
  )
}

function createStyles({ screenMargin, spacing }) {
  return { intro: { paddingHorizontal: screenMargin, paddingVertical: spacing(1) } }
}
