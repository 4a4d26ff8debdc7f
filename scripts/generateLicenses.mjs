// Writes the data of the "Open-source licences" screen: the production dependencies, with their own
// dependencies, and the bundled fonts. Each distinct paragraph of licence text is stored once.
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { format, resolveConfig } from 'prettier'

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/SettingsScreens/licenses.json')
const FONT_LICENSE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/licenses')

const LICENSE_FILE_NAME = /^(licen[sc]e|copying|notice)/i

// Packages that libraries list as dependencies, but that run only on a developer's machine.
const BUILD_TOOL_NAMES = [
  /^@babel\/(?!runtime$)/,
  /^@expo\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^(commander|find-up|hermes-compiler|plist|react-devtools-core|tinyglobby|ws|yargs)$/
]

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'))

/** Resolves `name` as Node does, in the nearest node_modules at or above `directory`. */
function findPackageDirectory(name, directory) {
  const candidate = path.join(directory, 'node_modules', name)
  if (existsSync(candidate)) return candidate
  if (directory === path.dirname(directory)) throw new Error(`${name} is not installed`)
  return findPackageDirectory(name, path.dirname(directory))
}

function collectPackageDirectories(directory, directories = new Set()) {
  const { dependencies = {} } = readJson(path.join(directory, 'package.json'))
  for (const name of Object.keys(dependencies)) {
    if (BUILD_TOOL_NAMES.some(pattern => pattern.test(name))) continue
    const packageDirectory = findPackageDirectory(name, directory)
    if (directories.has(packageDirectory)) continue
    directories.add(packageDirectory)
    collectPackageDirectories(packageDirectory, directories)
  }
  return directories
}

function readPackageLicense(directory) {
  const { name, license = 'See text' } = readJson(path.join(directory, 'package.json'))
  const text = readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map(entry => readFileSync(path.join(directory, entry.name), 'utf8'))
    .join('\n\n')
  return { name, license, text }
}

function readFontLicense(fileName) {
  const text = readFileSync(path.join(FONT_LICENSE_DIRECTORY, fileName), 'utf8')
  return {
    name: path.parse(fileName).name.replace(/(?<=[a-z])(?=[A-Z])/g, ' '),
    license: text.includes('SIL OPEN FONT LICENSE') ? 'OFL-1.1' : 'Apache-2.0',
    text
  }
}

/** Undoes hard wrapping, so that the text fits a phone's width. */
function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=*]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim()
    )
    .filter(Boolean)
}

const licensedWorks = [
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(readFontLicense),
  ...[...collectPackageDirectories(ROOT_DIRECTORY)].map(readPackageLicense)
]
const getSortKey = ({ name }) => name.replace('@', '').toLowerCase()
const uniqueWorks = [...new Map(licensedWorks.map(work => [work.name, work])).values()].sort(
  (first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en')
)

const paragraphs = [...new Set(uniqueWorks.flatMap(work => splitParagraphs(work.text)))]
const packages = uniqueWorks.map(({ name, license, text }) => ({
  name,
  license,
  paragraphIndexes: splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph))
}))

const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }
writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ packages, paragraphs }), prettierOptions))
console.log(`Wrote ${packages.length} licences to ${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}`)
