// Checks the Info.plist and the Android manifest that the config plugins generate.
import { execFileSync } from 'node:child_process';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { cwd: __dirname, env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://books.example.org' } },
);
const { ios, android } = JSON.parse(output)._internal.modResults;

describe('iOS', () => {
  const { infoPlist, entitlements } = ios;

  test('only the camera, the photos and the development launcher have a permission text', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('both link schemes are registered', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(expect.arrayContaining(['snipfold', 'app']));
  });

  test('a .lambook file from another app arrives as a copy', () => {
    const [declaration] = infoPlist.UTExportedTypeDeclarations;

    expect(declaration.UTTypeTagSpecification['public.filename-extension']).toEqual(['lambook']);
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: [declaration.UTTypeIdentifier] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('the associated domain is the only entitlement', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:books.example.org'],
    });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0].$;

  test('the manifest adds no permission to read photos or record audio', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a right-to-left phone language does not mirror the layout', () => {
    expect(applicationAttributes['android:supportsRtl']).toBe('false');
  });

  // The rules of expo-secure-store's plugin include shared preferences only.
  test('no backup rule keeps the projects from moving to a new phone', () => {
    expect(applicationAttributes['android:allowBackup']).toBe('true');
    expect(applicationAttributes).not.toHaveProperty('android:fullBackupContent');
    expect(applicationAttributes).not.toHaveProperty('android:dataExtractionRules');
  });
});
