/** Checks both phone bundles and the native permissions. None of it needs an SDK. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

import english from '@/locales/permissions/en.json';
import french from '@/locales/permissions/fr.json';

const EXPORT_DIRECTORY = 'dist';
const UNNEEDED_IOS_PERMISSIONS = /Microphone|LocationAlways|FaceID|Motion/;
const UNNEEDED_ANDROID_PERMISSIONS = /RECORD_AUDIO|BACKGROUND_LOCATION|SYSTEM_ALERT_WINDOW/;

interface NativeConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function runExpo(commandLine: string): string {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.example',
  };
  return execSync(`expo ${commandLine}`, { env, stdio: ['ignore', 'pipe', 'inherit'] }).toString();
}

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`${EXPORT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  assert(bundlePath, `The ${platform} export has no Hermes bytecode.`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(sources.includes('/index.tsx'), `The ${platform} source map lacks the entry point.`);
  const devSources = sources.filter((source) => /^\/(dev|tests|e2e)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds development code.`);
  console.log(`${platform}: ${(statSync(bundlePath).size / 2 ** 20).toFixed(1)} MiB of bytecode`);
}

/** iOS shows a translation in place of the text in `Info.plist`, so the two must not drift apart. */
function checkPermissionTexts(infoPlist: Record<string, unknown>): void {
  const texts = Object.entries(infoPlist).filter(([key]) => key.includes('UsageDescription'));
  assert.deepEqual(Object.fromEntries(texts), english.ios);
  assert.deepEqual(Object.keys(french.ios), Object.keys(english.ios));
}

function checkPermissions(): void {
  const config = JSON.parse(runExpo('config --type introspect --json')) as NativeConfig;
  const { ios, android } = config._internal.modResults;
  assert.doesNotMatch(Object.keys(ios.infoPlist).join(), UNNEEDED_IOS_PERMISSIONS);
  checkPermissionTexts(ios.infoPlist);
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.doesNotMatch(androidPermissions.join(), UNNEEDED_ANDROID_PERMISSIONS);
}

runExpo(`export --platform android --platform ios --source-maps --output-dir ${EXPORT_DIRECTORY}`);
checkBundle('android');
checkBundle('ios');
checkPermissions();
