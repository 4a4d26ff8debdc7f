import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

/** A pressable surface with press feedback. `style` shapes it; `contentStyle` lays out its children. */
export function Touchable({ role = 'button', style, contentStyle, children, ...props }) {
  return (
    <TouchableRipple borderless role={role} style={style} {...props}>
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  )
}
