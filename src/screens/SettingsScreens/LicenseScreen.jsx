import { useTranslation } from 'react-i18next'

import { Card, Text } from '../../ui'
import { Screen } from '../components'
import licenses from './licenses.json'

export function LicenseScreen({ route }) {
  const { t } = useTranslation()
  const { name, license, paragraphIndexes } = licenses.packages.find(
    licensedPackage => licensedPackage.name === route.params.name
  )

  return (
    <Screen title={t('settings.licenses.licenseTitle')}>
      <Card>
        <Text variant="heading">{name}</Text>
        {paragraphIndexes.length === 0 && (
          <Text variant="small">{t('settings.licenses.noText', { license })}</Text>
        )}
        {paragraphIndexes.map((paragraphIndex, index) => (
          <Text key={index} variant="small">
            {licenses.paragraphs[paragraphIndex]}
          </Text>
        ))}
      </Card>
    </Screen>
  )
}
