import path from 'node:path';
import {
  APP_NAME,
  APP_VERSION,
  findCaptures,
  readPngHeader,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const RESOURCES = 'android/app/src/main/res';

const buildScript = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile('android/app/src/main/java/app/yardtill/MainActivity.kt');
const readManifest = (sourceSet: string) =>
  readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
const readResource = (resourcePath: string) => readProjectFile(`${RESOURCES}/${resourcePath}`);
const findThemeValues = (name: string) =>
  findCaptures(
    readResource('values/styles.xml'),
    new RegExp(`<item name="${name}"[^>]*>(.*?)<`, 'g'),
  );

describe('Android identity', () => {
  it('has the version in package.json', () => {
    expect(buildScript).toContain(`versionName "${APP_VERSION}"`);
  });

  it('starts the component named in app.json', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${APP_NAME}"`);
  });

  it('declares the four languages', () => {
    expect(readManifest('main')).toContain('android:localeConfig="@xml/locale_config"');
    expect(findCaptures(readResource('xml/locale_config.xml'), /android:name="(\w+)"/g)).toEqual([
      'en',
      'es',
      'fr',
      'de',
    ]);
  });

  it('packages the directory that contains fonts/', () => {
    const [assetDirectory = ''] = findCaptures(buildScript, /assets\.srcDir "(.+?)"/g);

    expect(resolveProjectPath(path.join('android/app', assetDirectory))).toBe(
      resolveProjectPath('assets'),
    );
  });
});

describe('Android permissions', () => {
  const releaseManifests = readManifest('main') + readManifest('release');

  it('requests none in the release manifests', () => {
    expect(
      findCaptures(
        releaseManifests,
        /<uses-permission android:name="([\w.]+)"(?! tools:node="remove")/g,
      ),
    ).toEqual([]);
  });

  it('removes network and storage permissions that dependencies declare', () => {
    expect(findCaptures(releaseManifests, /permission\.(\w+)" tools:node="remove"/g)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'INTERNET',
    ]);
  });

  it('lets a debug build connect to Metro', () => {
    expect(readManifest('debug')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" />',
    );
  });

  it('excludes app data from cloud backup', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });
});

describe('Android release signing', () => {
  it('uses the release signing configuration', () => {
    expect(findCaptures(buildScript, /release \{ signingConfig ([\w.]+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  it('reads the keystore from the upload key settings', () => {
    expect(buildScript).toContain('storeFile file(uploadKey.YARDTILL_UPLOAD_STORE_FILE)');
  });
});

describe('Android activity', () => {
  it('installs the react-native-screens fragment factory before restoring state', () => {
    expect(mainActivity).toContain(
      'fragmentFactory = RNScreensFragmentFactory() super.onCreate(savedInstanceState)',
    );
  });

  it('opts out of predictive back', () => {
    expect(readManifest('main')).toContain('android:enableOnBackInvokedCallback="false"');
  });

  it('is locked to portrait', () => {
    expect(readManifest('main')).toContain('android:screenOrientation="portrait"');
  });

  it('draws edge-to-edge', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
  });
});

describe('Android theme', () => {
  it.each([
    ['android:windowSplashScreenBackground', '@color/brand'],
    ['android:windowSplashScreenAnimatedIcon', '@drawable/launch_logo'],
    ['android:windowBackground', '@drawable/launch_screen'],
    ['android:windowLightStatusBar', 'false'],
    ['colorAccent', '@color/accent'],
  ])('sets %s to %s', (name, expectedValue) => {
    expect(findThemeValues(name)).toEqual([expectedValue]);
  });

  it('uses the same launch color in light and dark', () => {
    const colors = readResource('values/colors.xml') + readResource('values-night/colors.xml');

    expect(findCaptures(colors, /name="brand">(#\w+)/g)).toEqual(['#15803D']);
  });
});

describe('Android icons', () => {
  it.each(['ic_launcher', 'ic_launcher_round'])('defines three adaptive layers for %s', name => {
    expect(
      findCaptures(readResource(`mipmap-anydpi-v26/${name}.xml`), /android:drawable="(.+?)"/g),
    ).toEqual(['@color/brand', '@mipmap/ic_launcher_foreground', '@mipmap/ic_launcher_monochrome']);
  });

  it.each([
    ['mipmap', 'ic_launcher', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_round', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_foreground', [108, 162, 216, 324, 432]],
    ['mipmap', 'ic_launcher_monochrome', [108, 162, 216, 324, 432]],
    ['drawable', 'launch_logo', [288, 432, 576, 864, 1152]],
  ])('has %s/%s at every density', (type, name, expectedWidths) => {
    const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
      density => readPngHeader(`${RESOURCES}/${type}-${density}/${name}.png`).width,
    );

    expect(widths).toEqual(expectedWidths);
  });
});
