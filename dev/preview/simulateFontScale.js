import { Dimensions } from 'react-native'

/** The scale that a phone would apply to `element`, from the props of its Text component. */
function getTextScale(element, fontScale) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))
  let fiber = element[fiberKey]
  while (fiber.return && !fiber.type?.render) fiber = fiber.return
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {}
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1
}

function scaleText(fontScale) {
  for (const element of document.querySelectorAll('#root [dir]')) {
    // A size that differs from the last scaled one was set by a render.
    if (element.style.fontSize === element.dataset.scaledSize) continue
    const { fontSize, lineHeight } = getComputedStyle(element)
    const scale = getTextScale(element, fontScale)
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
    element.dataset.scaledSize = element.style.fontSize
  }
}

/** Imitates the phone's text size setting, which react-native-web does not implement. */
export function simulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale
  new MutationObserver(() => scaleText(fontScale)).observe(document.body, {
    attributeFilter: ['style'],
    childList: true,
    subtree: true
  })
}
