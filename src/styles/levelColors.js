import { MAX_LEVEL } from '../tools/levels'

const GREEN = [0x35, 0xc7, 0x7b]
const YELLOW = [0xf5, 0xce, 0x3e]
const RED = [0xf2, 0x48, 0x3f]

/** Interpolates green (0), yellow (60) and red (120). */
export function getLevelColor(level) {
  const position = (2 * level) / MAX_LEVEL
  const [from, to, fraction] =
    position <= 1 ? [GREEN, YELLOW, position] : [YELLOW, RED, position - 1]
  const channels = from.map((value, index) => Math.round(value + (to[index] - value) * fraction))
  return `rgb(${channels.join(', ')})`
}

export const RECORDING_COLOR = getLevelColor(MAX_LEVEL)
