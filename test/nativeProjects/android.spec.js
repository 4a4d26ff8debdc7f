import { XMLParser } from 'fast-xml-parser'

import appConfig from '../../app.json'
import packageJson from '../../package.json'
import { readPngHeader, readProjectText } from './projectFiles'

const SOURCE_DIRECTORY = 'android/app/src'

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => ['uses-permission', 'string', 'style', 'item'].includes(tagName)
})

const readXml = relativePath =>
  xmlParser.parse(readProjectText(`${SOURCE_DIRECTORY}/${relativePath}`))
const readManifest = sourceSet => readXml(`${sourceSet}/AndroidManifest.xml`).manifest

/** Returns the `tools:node` merge rule of each permission. */
function readPermissionRules(sourceSet) {
  return Object.fromEntries(
    readManifest(sourceSet)['uses-permission'].map(permission => [
      permission['android:name'].replace('android.permission.', ''),
      permission['tools:node'] ?? 'merge'
    ])
  )
}

describe('permissions', () => {
  it('asks only for what recording needs', () => {
    expect(readPermissionRules('main')).toEqual({
      RECORD_AUDIO: 'merge',
      FOREGROUND_SERVICE: 'merge',
      FOREGROUND_SERVICE_MICROPHONE: 'merge',
      POST_NOTIFICATIONS: 'merge'
    })
  })

  it("removes INTERNET and the libraries' other unused permissions from a release", () => {
    expect(readPermissionRules('release')).toEqual({
      INTERNET: 'remove',
      ACCESS_WIFI_STATE: 'remove',
      READ_EXTERNAL_STORAGE: 'remove',
      WRITE_EXTERNAL_STORAGE: 'remove',
      DOWNLOAD_WITHOUT_NOTIFICATION: 'remove',
      SCHEDULE_EXACT_ALARM: 'remove'
    })
  })

  it('lets a debug build reach Metro', () => {
    expect(readPermissionRules('debug')).toEqual({ INTERNET: 'merge' })
  })
})

describe('manifest', () => {
  const { application } = readManifest('main')

  it("gives notifee's service the microphone type", () => {
    expect(application.service).toMatchObject({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'microphone',
      'tools:replace': 'android:foregroundServiceType'
    })
  })

  it('keeps the diary out of cloud backups', () => {
    expect(application['android:allowBackup']).toBe('false')
  })

  it('delivers the back gesture to React Native', () => {
    expect(application['android:enableOnBackInvokedCallback']).toBe('false')
  })

  it('uses the soft input mode that keyboard-controller needs', () => {
    expect(application.activity['android:windowSoftInputMode']).toBe('adjustResize')
  })

  it('starts with the launch theme', () => {
    expect(application.activity['android:theme']).toBe('@style/LaunchTheme')
  })
})

describe('resources', () => {
  it('names the app', () => {
    expect(readXml('main/res/values/strings.xml').resources.string).toEqual([
      { name: 'app_name', '#text': appConfig.displayName }
    ])
  })

  it('lets the share sheet read the document and cache directories', () => {
    expect(readXml('main/res/xml/share_download_paths.xml').paths).toMatchObject({
      'files-path': { path: '.' },
      'cache-path': { path: '.' }
    })
  })

  it('has an adaptive icon with a monochrome layer', () => {
    expect(readXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon']).toMatchObject({
      background: { 'android:drawable': '@mipmap/ic_launcher_background' },
      foreground: { 'android:drawable': '@mipmap/ic_launcher_foreground' },
      monochrome: { 'android:drawable': '@mipmap/ic_launcher_monochrome' }
    })
  })

  it.each([
    ['mipmap', 'ic_launcher', 48],
    ['mipmap', 'ic_launcher_background', 108],
    ['mipmap', 'ic_launcher_foreground', 108],
    ['mipmap', 'ic_launcher_monochrome', 108],
    ['drawable', 'ic_notification', 24],
    ['drawable', 'launch_logo', 288]
  ])('has %s/%s at %i dp in each density', (type, name, sizeDp) => {
    const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
      density => readPngHeader(`${SOURCE_DIRECTORY}/main/res/${type}-${density}/${name}.png`).width
    )
    expect(widths).toEqual([1, 1.5, 2, 3, 4].map(scale => scale * sizeDp))
  })
})

describe('Gradle', () => {
  const buildScript = readProjectText('android/app/build.gradle')

  it('sets the application id', () => {
    expect(buildScript).toContain('applicationId "app.earwitness.diary"')
  })

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`)
  })

  it('bundles the assets directory', () => {
    expect(buildScript).toContain('sourceSets.main.assets.srcDirs += "../../assets"')
  })

  it('never signs a release with the debug key', () => {
    const [, releaseBuildType] = buildScript.match(/buildTypes \{.*release \{(.*)/s)
    expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release'])
  })

  it('draws edge to edge', () => {
    expect(readProjectText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m)
  })
})

describe('MainActivity', () => {
  const source = readProjectText(
    `${SOURCE_DIRECTORY}/main/java/app/earwitness/diary/MainActivity.kt`
  )

  it('renders the component that index.js registers', () => {
    expect(source).toContain(`getMainComponentName(): String = "${appConfig.name}"`)
  })

  it("installs react-native-screens' fragment factory before restoring its state", () => {
    expect(source).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/)
  })
})
