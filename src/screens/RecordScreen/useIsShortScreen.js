import { useWindowDimensions } from 'react-native'

const MINIMUM_FULL_LAYOUT_HEIGHT = 700

/** Whether the Record screen must shrink its controls to leave room for the meter. */
export const useIsShortScreen = () => useWindowDimensions().height < MINIMUM_FULL_LAYOUT_HEIGHT
