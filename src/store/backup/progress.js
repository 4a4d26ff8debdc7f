/** Returns a function that passes a fraction on to `onProgress`, once for each whole percent. */
export function throttleProgress(onProgress) {
  let lastPercent = -1
  return fraction => {
    const percent = Math.floor(fraction * 100)
    if (percent <= lastPercent) return
    lastPercent = percent
    onProgress(percent / 100)
  }
}
