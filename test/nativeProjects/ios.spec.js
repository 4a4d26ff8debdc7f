import { existsSync, readdirSync } from 'node:fs'
import plist from 'plist'
import xcode from 'xcode'

import appConfig from '../../app.json'
import packageJson from '../../package.json'
import autolinkingConfig from '../../react-native.config'
import { readPngHeader, readProjectText, resolveProjectPath } from './projectFiles'

const DEPLOYMENT_TARGET = '15.5'
const IMAGE_DIRECTORY = 'ios/Earwitness/Images.xcassets'

const readPlist = fileName => plist.parse(readProjectText(`ios/Earwitness/${fileName}`))
const removeQuotes = value => String(value).replace(/^"|"$/g, '')

describe('Info.plist', () => {
  const info = readPlist('Info.plist')

  it('names the app', () => {
    expect(info.CFBundleDisplayName).toBe(appConfig.displayName)
  })

  it('explains the microphone and the linked Photos framework, and nothing else', () => {
    const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))
    expect(Object.fromEntries(descriptions)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('microphone'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos')
    })
  })

  it('keeps recording in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['audio'])
  })

  it('registers every text font and the icon font', () => {
    const textFonts = readdirSync(resolveProjectPath('assets/fonts')).map(name => `fonts/${name}`)
    expect(info.UIAppFonts).toEqual([...textFonts, 'MaterialDesignIcons.ttf'])
  })

  it('adopts the scene life cycle', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }
        ]
      }
    })
  })

  it('keeps phones in portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait'])
  })

  it("builds the launch screen from the asset catalogue's colour and image", () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen
    expect(readdirSync(resolveProjectPath(IMAGE_DIRECTORY))).toEqual(
      expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`])
    )
  })
})

describe('privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy')

  it('gives the reasons for reading the free space', () => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1', '85F4.1']
    })
  })

  it('declares no collection and no tracking', () => {
    expect(manifest).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false })
  })
})

describe('Podfile', () => {
  const podfile = readProjectText('ios/Podfile')

  it('compiles the microphone permission handler', () => {
    expect(podfile).toMatch(/^setup_permissions\(\['Microphone'\]\)$/m)
  })

  it('sets the deployment target', () => {
    expect(podfile).toContain(`deployment_target = '${DEPLOYMENT_TARGET}'`)
    expect(podfile).toContain('platform :ios, deployment_target')
  })

  it("raises the deployment target of the pods' resource bundles", () => {
    expect(podfile).toMatch(/resource_bundle_targets.*\n.*DEPLOYMENT_TARGET'\] = deployment_target/)
  })

  it('does not link notifee', () => {
    expect(autolinkingConfig.dependencies['@notifee/react-native'].platforms).toEqual({ ios: null })
  })
})

describe('Xcode project', () => {
  const project = xcode.project(resolveProjectPath('ios/Earwitness.xcodeproj/project.pbxproj'))
  const { objects } = project.parseSync().hash.project

  // The parser stores each object's comment as a string beside it.
  const listObjects = type => Object.values(objects[type]).filter(object => object.isa)

  function listSettingValues(name) {
    const values = listObjects('XCBuildConfiguration').map(
      ({ buildSettings }) => buildSettings[name]
    )
    return [...new Set(values.filter(Boolean).map(removeQuotes))]
  }

  function listBuildPhasePaths(type) {
    return listObjects(type)[0].files.map(({ value }) =>
      removeQuotes(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)
    )
  }

  it.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.earwitness.diary'],
    ['MARKETING_VERSION', packageJson.version],
    ['IPHONEOS_DEPLOYMENT_TARGET', DEPLOYMENT_TARGET]
  ])('sets %s to %s in every configuration', (name, expectedValue) => {
    expect(listSettingValues(name)).toEqual([expectedValue])
  })

  it('has no entitlements, so files stay writable while the phone is locked', () => {
    expect(listSettingValues('CODE_SIGN_ENTITLEMENTS')).toEqual([])
  })

  it('compiles both delegates', () => {
    expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toEqual([
      'Earwitness/AppDelegate.swift',
      'Earwitness/SceneDelegate.swift'
    ])
  })

  it('bundles the images, both font directories and the privacy manifest', () => {
    const resourcePaths = listBuildPhasePaths('PBXResourcesBuildPhase')
    expect(resourcePaths.filter(path => existsSync(resolveProjectPath('ios', path)))).toEqual([
      'Earwitness/Images.xcassets',
      '../assets/fonts',
      '../assets/pdf-fonts',
      'Earwitness/PrivacyInfo.xcprivacy'
    ])
  })
})

it('starts the registered component in the window of the scene', () => {
  const source = readProjectText('ios/Earwitness/SceneDelegate.swift')
  expect(source).toContain('UIWindow(windowScene: windowScene)')
  expect(source).toContain(`withModuleName: "${appConfig.name}"`)
})

it('has an App Store icon without an alpha channel', () => {
  expect(readPngHeader(`${IMAGE_DIRECTORY}/AppIcon.appiconset/AppIcon.png`)).toEqual({
    width: 1024,
    height: 1024,
    hasAlpha: false
  })
})
