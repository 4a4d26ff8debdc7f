import { Text as NativeText } from 'react-native'

import { TEXT_VARIANTS, useTheme } from '../styles'

const HEADING_VARIANTS = ['headline', 'title', 'heading']

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme()
  const isHeading = HEADING_VARIANTS.includes(variant)
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : undefined}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  )
}
