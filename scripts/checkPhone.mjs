// Runs the steps of a release build that need no platform SDK. Writes only to a temporary directory.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..')
const PLATFORMS = ['android', 'ios']
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js'
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js'
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[os.platform()]}`
const ANDROID_ONLY_LIBRARY = '@notifee/react-native'
const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|test)\/|^src\/.*\.spec\.jsx?$/

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'))
const formatSize = filePath => `${(statSync(filePath).size / 1e6).toFixed(2)} MB`

function runCommand(command, parameters) {
  const options = { cwd: ROOT_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' }
  return execFileSync(command, parameters, options)
}

const runNodeScript = (...parameters) => runCommand(process.execPath, parameters)

function requireEmpty(items, problem) {
  if (items.length > 0) throw new Error(`${problem}:\n  ${items.join('\n  ')}`)
}

/** Returns the path of each bundled module, relative to the project. */
function createBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`
  runNodeScript(
    REACT_NATIVE_CLI,
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false'],
    // A native release build leaves minification to hermesc.
    ...['--minify', 'false', '--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath]
  )
  return readJson(sourceMapPath).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/')
  )
}

/** Returns the names of the libraries whose native code the platform's build links. */
function listLinkedLibraries(dependencies, platform) {
  return Object.keys(dependencies).filter(name => dependencies[name].platforms[platform])
}

function checkAutolinking(platform, dependencies, modulePaths) {
  const isBundled = name => modulePaths.some(source => source.startsWith(`node_modules/${name}/`))
  const linkedNames = listLinkedLibraries(dependencies, platform)
  requireEmpty(
    Object.keys(dependencies).filter(name => isBundled(name) && !linkedNames.includes(name)),
    `The ${platform} bundle imports native libraries that are not linked`
  )
  if (platform === 'ios' && linkedNames.includes(ANDROID_ONLY_LIBRARY)) {
    throw new Error(`${ANDROID_ONLY_LIBRARY} must not be linked on ios`)
  }
  return linkedNames.length
}

function runCodegen(platform, outputDirectory) {
  runNodeScript(CODEGEN_SCRIPT, '-p', ROOT_DIRECTORY, '-t', platform, '-o', outputDirectory)
  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
  const fileCount = entries.filter(entry => entry.isFile()).length
  if (fileCount === 0) throw new Error(`Codegen wrote no file for ${platform}`)
  return fileCount
}

function checkPlatform(platform, dependencies, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`)
  const modulePaths = createBundle(platform, bundlePath)
  requireEmpty(
    modulePaths.filter(source => DEVELOPMENT_MODULE_PATTERN.test(source)),
    `The ${platform} bundle contains development code`
  )

  const bytecodePath = `${bundlePath}.hbc`
  const hermescOptions = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath]
  runCommand(path.join(ROOT_DIRECTORY, HERMESC), [...hermescOptions, bundlePath])

  const libraryCount = checkAutolinking(platform, dependencies, modulePaths)
  const fileCount = runCodegen(platform, path.join(outputDirectory, `${platform}-codegen`))
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatSize(bundlePath)} of JavaScript, ` +
      `${formatSize(bytecodePath)} of bytecode, ${libraryCount} linked libraries, ` +
      `${fileCount} generated files`
  )
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'earwitness-check-'))
try {
  const { dependencies } = JSON.parse(runNodeScript(REACT_NATIVE_CLI, 'config'))
  for (const platform of PLATFORMS) checkPlatform(platform, dependencies, outputDirectory)
} catch (error) {
  console.error(error.stdout ?? '', error.message)
  process.exitCode = 1
} finally {
  rmSync(outputDirectory, { recursive: true })
}
