import { View } from 'react-native'

import { useIsNarrowLayout, useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A row of a flush Card. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  icon,
  iconColor = 'secondaryText',
  title,
  titleVariant = 'body',
  titleColor,
  description,
  descriptionColor = 'secondaryText',
  trailing,
  onPress,
  ...props
}) {
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  const content = (
    <>
      {icon && !isNarrowLayout && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="small" color={descriptionColor}>
            {description}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" size={20} color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  )

  if (!onPress) {
    return (
      <View style={styles.content} {...props}>
        {content}
      </View>
    )
  }
  return (
    <Touchable
      onPress={onPress}
      style={props.disabled && styles.disabled}
      contentStyle={styles.content}
      {...props}
    >
      {content}
    </Touchable>
  )
}

function createStyles({ spacing, touchTargetSize }) {
  return {
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing(1.5),
      minHeight: touchTargetSize,
      paddingHorizontal: spacing(2),
      paddingVertical: spacing(1.5)
    },
    texts: { flex: 1 },
    disabled: { opacity: 0.6 }
  }
}
