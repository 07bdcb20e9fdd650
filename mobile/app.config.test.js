import addWebLinkAssociations from './app.config';
import appJson from './app.json';

function createConfig(serverUrl) {
  process.env.EXPO_PUBLIC_API_URL = serverUrl;
  return addWebLinkAssociations({ config: appJson.expo });
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('an HTTPS server becomes an associated domain on iOS', () => {
  const { ios } = createConfig('https://books.example.org/');

  expect(ios.associatedDomains).toEqual(['applinks:books.example.org']);
});

test('the viewer links of an HTTPS server get a verified intent filter on Android', () => {
  const { android } = createConfig('https://books.example.org');

  expect(android.intentFilters.at(-1)).toMatchObject({
    autoVerify: true,
    data: [{ scheme: 'https', host: 'books.example.org', pathPrefix: '/v/' }],
  });
});

test.each(['', 'http://localhost:8000'])('the server "%s" adds no association', (serverUrl) => {
  expect(createConfig(serverUrl)).toBe(appJson.expo);
});
