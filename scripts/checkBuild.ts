/** Checks the native projects and production bundles. It needs no Android SDK and no Xcode. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const MAX_BUNDLE_BYTES = 7_000_000;
const BUNDLE_DIRECTORY = 'dist/native';
const REQUIRED_PERMISSIONS = ['ACCESS_FINE_LOCATION', 'CAMERA', 'HIGH_SAMPLING_RATE_SENSORS'];
const BLOCKED_PERMISSIONS = [
  'RECORD_AUDIO',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

function runExpo(expoArguments: string[], cwd = '.') {
  execFileSync('npx', ['expo', ...expoArguments], { cwd, stdio: ['ignore', 'ignore', 'inherit'] });
}

async function checkAndroidManifest(projectDirectory: string) {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const getPermissionState = (name: string) => {
    const entry = manifest.manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );
    return entry && (entry.$['tools:node'] ?? 'requested');
  };
  REQUIRED_PERMISSIONS.forEach((name) => assert.equal(getPermissionState(name), 'requested', name));
  BLOCKED_PERMISSIONS.forEach((name) => assert.equal(getPermissionState(name), 'remove', name));
  assert.equal(getPermissionState('ACCESS_BACKGROUND_LOCATION'), undefined);
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'],
    'false',
  );
  assert.equal(
    AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$['android:screenOrientation'],
    'portrait',
  );
}

function checkInfoPlist(projectDirectory: string) {
  const info = plist.parse(readFileSync(join(projectDirectory, 'ios/Moonward/Info.plist'), 'utf8'));
  // expo-dev-client adds the local network key, and removes it from release builds.
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  usageKeys.forEach((key) => assert.match(info[key], /^Moonward /, key));
  assert.doesNotMatch(info.UISupportedInterfaceOrientations.join(), /Landscape/);
}

async function checkNativeProjects() {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'moonward-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets'])
      cpSync(name, join(projectDirectory, name), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectDirectory);
    await checkAndroidManifest(projectDirectory);
    checkInfoPlist(projectDirectory);
    console.log('AndroidManifest.xml and Info.plist are as expected');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

function checkBundles() {
  runExpo([
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    BUNDLE_DIRECTORY,
  ]);
  for (const platform of ['android', 'ios']) {
    const directory = join(BUNDLE_DIRECTORY, '_expo/static/js', platform);
    const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    assert(bundleName, `No Hermes bytecode in ${directory}`);
    const { sources } = JSON.parse(readFileSync(join(directory, `${bundleName}.map`), 'utf8')) as {
      sources: string[];
    };
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    assert(
      projectSources.includes('/src/services/device/createDeviceServices.ts'),
      `The ${platform} bundle lacks the device services`,
    );
    assert.deepEqual(
      projectSources.filter((source) => source.startsWith('/dev/')),
      [],
    );

    const { size } = statSync(join(directory, bundleName));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, none from dev/`);
    assert(
      size < MAX_BUNDLE_BYTES,
      `The ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`,
    );
  }
}

void checkNativeProjects().then(checkBundles);
