import { parseLink } from './parseLink';

const WEB_LINK = 'https://books.example.com/v/Qm9va3NBcmVGb3JTaGFyaW5n';

test.each([
  'app://open?project=a1',
  'snipfold://open?project=a1',
  'snipfold:///open/?project=a1',
  'SNIPFOLD://Open?project=A1',
  'app://open?source=mail&project=a1%20#top',
  'exp://192.168.1.2:8081/--/open?project=a1',
])('%s names project a1', (url) => {
  expect(parseLink(url)).toEqual({ type: 'project', projectId: 'a1' });
});

test.each(['content://downloads/42', 'file:///Inbox/My%20book.lambook'])('%s is a file', (uri) => {
  expect(parseLink(uri)).toEqual({ type: 'file', uri });
});

test.each([WEB_LINK, `snipfold://import?url=${encodeURIComponent(WEB_LINK)}`])(
  '%s names a shared book',
  (url) => {
    expect(parseLink(url)).toEqual({ type: 'share', url: WEB_LINK });
  },
);

test.each([
  'snipfold://',
  'exp://192.168.1.2:8081',
  'snipfold://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'other://open?project=a1',
  '%',
])('%s asks for nothing', (url) => {
  expect(parseLink(url)).toBeNull();
});
