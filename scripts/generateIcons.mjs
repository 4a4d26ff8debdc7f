// Renders assets/icon.svg to every icon and launch image of the Android and iOS projects.
import { Resvg } from '@resvg/resvg-js'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { crc32, deflateSync } from 'node:zlib'

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..')
const ANDROID_RESOURCES = 'android/app/src/main/res'
const IOS_ASSETS = 'ios/Earwitness/Images.xcassets'
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const LAUNCH_LOGO_SIZE = 288

const NO_BACKGROUND = '#background { display: none }'
const WHITE_STROKES = 'path { stroke: white }'

// `viewBox` crops the 108-unit source, and `css` restyles it.
const VARIANTS = {
  square: { viewBox: '16 16 76 76' },
  round: { viewBox: '16 16 76 76', css: '#background { clip-path: url(#circle) }' },
  background: { css: '#gauge, #ear { display: none }' },
  foreground: { css: NO_BACKGROUND },
  monochrome: { css: NO_BACKGROUND + WHITE_STROKES },
  notification: { viewBox: '22 20 64 64', css: NO_BACKGROUND + WHITE_STROKES }
}

const sourceSvg = readFileSync(path.join(ROOT_DIRECTORY, 'assets/icon.svg'), 'utf8')

function renderIcon({ viewBox = '0 0 108 108', css = '' }, sizePixels) {
  const circle = '<clipPath id="circle"><circle cx="54" cy="54" r="37"/></clipPath>'
  const svg = sourceSvg
    .replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`)
    .replace('</svg>', `${circle}<style>${css}</style></svg>`)
  const options = { fitTo: { mode: 'width', value: sizePixels }, font: { loadSystemFonts: false } }
  return new Resvg(svg, options).render()
}

function encodePngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)])
  chunk.writeUInt32BE(data.length)
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
  return chunk
}

/** The App Store rejects an icon with an alpha channel, and resvg always writes one. */
function encodeOpaquePng({ width, height, pixels }) {
  const bitDepth = 8
  const rgbColorType = 2
  const header = Buffer.alloc(13)
  header.writeUInt32BE(width, 0)
  header.writeUInt32BE(height, 4)
  header.set([bitDepth, rgbColorType], 8)

  const rgbBytes = pixels.filter((_, index) => index % 4 !== 3)
  const noFilter = Buffer.of(0)
  const scanlines = Array.from({ length: height }, (_, row) => [
    noFilter,
    rgbBytes.subarray(row * width * 3, (row + 1) * width * 3)
  ])

  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', deflateSync(Buffer.concat(scanlines.flat()))),
    encodePngChunk('IEND', Buffer.alloc(0))
  ])
}

function writeImage(relativePath, pngBytes) {
  const imagePath = path.join(ROOT_DIRECTORY, relativePath)
  mkdirSync(path.dirname(imagePath), { recursive: true })
  writeFileSync(imagePath, pngBytes)
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const images = [
    [`mipmap-${density}/ic_launcher`, VARIANTS.round, 48],
    [`mipmap-${density}/ic_launcher_background`, VARIANTS.background, 108],
    [`mipmap-${density}/ic_launcher_foreground`, VARIANTS.foreground, 108],
    [`mipmap-${density}/ic_launcher_monochrome`, VARIANTS.monochrome, 108],
    [`drawable-${density}/ic_notification`, VARIANTS.notification, 24],
    [`drawable-${density}/launch_logo`, VARIANTS.foreground, LAUNCH_LOGO_SIZE]
  ]
  for (const [name, variant, sizeDp] of images) {
    writeImage(`${ANDROID_RESOURCES}/${name}.png`, renderIcon(variant, sizeDp * scale).asPng())
  }
}

const appIcon = renderIcon(VARIANTS.square, 1024)
writeImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, encodeOpaquePng(appIcon))
for (const scale of [2, 3]) {
  const launchLogo = renderIcon(VARIANTS.foreground, LAUNCH_LOGO_SIZE * scale)
  writeImage(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`, launchLogo.asPng())
}
