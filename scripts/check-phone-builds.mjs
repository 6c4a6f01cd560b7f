// Checks what the phone apps ask of the system, and what their exported bundles hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const mobile = path.join(import.meta.dirname, '../mobile');
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: mobile,
});
const { ios, android } = JSON.parse(output)._internal.modResults;

const { manifest } = android.manifest;
const permissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
assert.deepEqual(permissions.sort(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false');

const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
assert.deepEqual(reasons.sort(), [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
]);
for (const key of reasons) assert.match(ios.infoPlist[key], /^The guide /);
assert.ok(ios.infoPlist.UIBackgroundModes.includes('processing'));
assert.ok(!ios.infoPlist.UIBackgroundModes.some((mode) => ['audio', 'location'].includes(mode)));
assert.equal(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers.length, 1);

const linked = execFileSync('npx', ['expo-modules-autolinking', 'resolve', '-p', 'apple', '-j'], {
  cwd: mobile,
});
assert.ok(linked.includes('NoBackupSubscriber'), 'iOS would back up the documents folder.');
assert.notEqual(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);

const { fileMetadata } = JSON.parse(readFileSync(path.join(mobile, 'dist/metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundle = readFileSync(path.join(mobile, 'dist', fileMetadata[platform].bundle));
  assert.ok(bundle.includes('sync-queue'), `The ${platform} bundle lacks the background task.`);
  assert.ok(
    !bundle.includes('The server refused this.'),
    `The ${platform} bundle holds the stand-in.`,
  );
}
console.log('The phone builds ask only for what they use.');
