import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

/** Extends a control that is 40 high to a touch target of 48. */
export const VERTICAL_HIT_SLOP = { top: 4, bottom: 4 }

/** A pressable surface with press feedback. `style` shapes it; `contentStyle` lays out its children. */
export function Touchable({ role = 'button', style, contentStyle, children, ...props }) {
  return (
    <TouchableRipple borderless role={role} style={style} {...props}>
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  )
}
