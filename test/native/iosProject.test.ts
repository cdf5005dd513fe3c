import {
  APP_NAME,
  APP_VERSION,
  findCaptures,
  FONT_FILE_NAMES,
  readPngHeader,
  readProjectFile,
} from './projectFiles';

const infoPlist = readProjectFile('ios/Yardtill/Info.plist');
const privacyManifest = readProjectFile('ios/Yardtill/PrivacyInfo.xcprivacy');
const xcodeProject = readProjectFile('ios/Yardtill.xcodeproj/project.pbxproj');
const launchScreen = readProjectFile('ios/Yardtill/LaunchScreen.storyboard');

function findInfoPlistArray(key: string) {
  const [items = ''] = findCaptures(
    infoPlist,
    new RegExp(`<key>${key}</key><array>(.*?)</array>`, 'g'),
  );
  return findCaptures(items, /<string>(.*?)<\/string>/g);
}

function findBuildPhaseFiles(phase: 'Sources' | 'Resources') {
  return findCaptures(xcodeProject, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
}

describe('iOS identity', () => {
  it('has the version in package.json in Debug and Release', () => {
    expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+?);/g)).toEqual([
      APP_VERSION,
      APP_VERSION,
    ]);
  });

  it('starts the component named in app.json', () => {
    expect(readProjectFile('ios/Yardtill/SceneDelegate.swift')).toContain(
      `withModuleName: "${APP_NAME}"`,
    );
  });

  it('declares the four languages', () => {
    expect(findInfoPlistArray('CFBundleLocalizations')).toEqual(['en', 'es', 'fr', 'de']);
    expect(xcodeProject).toContain('knownRegions = ( en, es, fr, de, Base, );');
  });

  it('has a 1024-pixel icon without an alpha channel', () => {
    expect(readPngHeader('ios/Yardtill/Images.xcassets/AppIcon.appiconset/AppIcon.png')).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe('iOS fonts', () => {
  it('registers every bundled font and the icon font', () => {
    expect(new Set(findInfoPlistArray('UIAppFonts'))).toEqual(
      new Set([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf']),
    );
  });

  it.each(FONT_FILE_NAMES)('copies %s into the app', fileName => {
    expect(findBuildPhaseFiles('Resources')).toContain(fileName);
  });
});

describe('iOS privacy', () => {
  it('declares no tracking', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('declares no collected data', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  it('copies the privacy manifest into the app', () => {
    expect(findBuildPhaseFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
  });

  it('has no permission usage description', () => {
    expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([]);
  });
});

describe('iOS launch', () => {
  it('adopts the scene life cycle', () => {
    expect(infoPlist).toContain(
      '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
    );
    expect(findBuildPhaseFiles('Sources')).toContain('SceneDelegate.swift');
  });

  it('has the launch background #15803D', () => {
    const channels = findCaptures(launchScreen, / (?:red|green|blue)="([\d.]+)"/g);

    expect(channels.map(channel => Math.round(Number(channel) * 255))).toEqual([0x15, 0x80, 0x3d]);
  });

  it('uses light status bar content', () => {
    expect(infoPlist).toContain(
      '<key>UIStatusBarStyle</key><string>UIStatusBarStyleLightContent</string>',
    );
  });

  it('is locked to portrait on iPhone', () => {
    expect(findInfoPlistArray('UISupportedInterfaceOrientations')).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });
});
