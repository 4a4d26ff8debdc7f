import { useWindowDimensions } from 'react-native'

const MINIMUM_WIDTH_AT_NORMAL_TEXT_SIZE = 280

/** Whether the text is so large for the screen that side-by-side content should stack. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MINIMUM_WIDTH_AT_NORMAL_TEXT_SIZE
}
