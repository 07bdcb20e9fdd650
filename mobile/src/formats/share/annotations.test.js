import {
  createDrawingLayer,
  createImageLayer,
  createShapeLayer,
  createTextLayer,
} from '../../../test/support/builders';
import { createPhotoBytes } from '../../../test/support/rendering';
import { packageBook } from '../../../test/support/sharePackage';
import { createPage } from '../../document/factories';

const CENTER = { x: 200, y: 200 };
const WEB_LINK = { type: 'url', url: 'https://example.com/' };
const PHOTOS = {
  'assets/photo.jpg': createPhotoBytes({ format: 'jpeg' }),
  'assets/stripes.png': createPhotoBytes({
    colors: [Array.from({ length: 50 }, (_, index) => (index % 2 ? '#000000' : '#FFFFFF'))],
  }),
  'assets/cutout.png': createPhotoBytes({ colors: [['#FF0000'], ['#00000000'], ['#00000000']] }),
};

// The sentence is symmetric, so the name is at the layer's center.
const createSentence = (props, fields) =>
  createTextLayer({ text: 'dear Anna dear', size: 36, ...props }, { ...CENTER, ...fields });
const createNameCover = (props, fields) =>
  createShapeLayer({ w: 104, h: 44, ...props }, { ...CENTER, ...fields });
const createStripedCover = (props, fields) =>
  createImageLayer(
    { path: 'assets/stripes.png', w: 100, h: 44, ...props },
    { ...CENTER, ...fields },
  );

async function annotateLayers(layers) {
  const { annotations } = await packageBook({ layers, photos: PHOTOS });
  return annotations[0];
}

describe('page text', () => {
  test('runs from the top of the page down', async () => {
    const { text } = await annotateLayers([
      createTextLayer({ text: 'Second', size: 30 }, { x: 200, y: 300 }),
      createTextLayer({ text: 'First', size: 30 }, { x: 200, y: 100 }),
    ]);

    expect(text).toBe('First\nSecond');
  });

  test.each([
    ['punctuation', { text: 'Is 2 - 1 = 1? "Yes," I say. . .' }],
    [
      'every letter at size 8',
      { text: 'a b c d e f g h i j k l m n o p q r s t u v w x y z', size: 8 },
    ],
    ['capitals and digits', { text: 'A B C D E F G H I J K L M N O P Q R S T U V W X Y Z 1 7' }],
    ['ligatures in a script font', { text: 'fluffy office jig', fontFamily: 'Great Vibes' }],
    ['other scripts', { text: 'Café 🎉 مرحبا 日本語 שלום end' }],
    ['a curve', { text: 'Happy birthday', curve: 0.6 }],
    ['wide spacing', { text: 'Lilli', letterSpacing: 30, align: 'left' }],
    ['an outline and a shadow', { text: 'Hi there', outlineColor: '#FFB703', shadow: true }],
  ])('keeps uncovered text with %s', async (name, props) => {
    const { text } = await annotateLayers([createSentence(props)]);

    expect(text).toBe(props.text);
  });

  test.each([
    ['a shape', createNameCover()],
    ['a shape over two of its letters', createNameCover({ w: 40 })],
    ['a photo', createStripedCover()],
    [
      'a scribble',
      createDrawingLayer(
        { strokes: [{ tool: 'brush', size: 16, points: [-45, -8, 45, -8, -45, 8, 45, 8] }] },
        CENTER,
      ),
    ],
  ])('leaves out a name under %s, and keeps the rest', async (name, cover) => {
    const { text } = await annotateLayers([createSentence(), cover]);

    expect(text).toBe('dear dear');
  });

  test('leaves out a covered name in rotated and scaled text', async () => {
    const transform = { rotation: 50, scale: 1.3 };

    const { text } = await annotateLayers([
      createSentence({}, transform),
      createStripedCover({}, transform),
    ]);

    expect(text).toBe('dear dear');
  });

  test('leaves out a covered name on a curve', async () => {
    const { text } = await annotateLayers([
      createSentence({ curve: 0.5 }),
      createStripedCover({ w: 80 }, { y: 155 }),
    ]);

    expect(text).toBe('dear dear');
  });

  test('leaves out a covered line that follows non-ASCII text', async () => {
    const { text } = await annotateLayers([
      createSentence({ text: 'Été 🎉🎉\r\nAnna\r\nend' }),
      createStripedCover({ h: 40 }),
    ]);

    expect(text).toBe('Été 🎉🎉\n\nend');
  });

  test('leaves out a name that has the color of the shape behind it', async () => {
    const { text } = await annotateLayers([
      createNameCover({ fill: '#000000' }),
      createSentence({ color: '#000000' }),
    ]);

    expect(text).toBe('dear dear');
  });

  test('leaves out the words that are off the page', async () => {
    const { text } = await annotateLayers([createSentence({}, { x: -40 })]);

    expect(text).toBe('dear');
  });

  test.each([
    ['hidden', {}, { visible: false }],
    ['without opacity', {}, { opacity: 0 }],
    ['almost without opacity', {}, { opacity: 0.01 }],
    ['in a transparent color', { color: '#00000000' }, {}],
    ['in the color of its highlight', { color: '#000000', highlightColor: '#000000' }, {}],
  ])('leaves out text over a photo that is %s', async (name, props, fields) => {
    const { text } = await annotateLayers([
      createStripedCover({ w: 400, h: 400 }),
      createSentence(props, fields),
    ]);

    expect(text).toBe('');
  });

  test.each([
    ['a translucent highlight', createNameCover({}, { opacity: 0.4 })],
    ['a hidden shape', createNameCover({}, { visible: false })],
    ['a strikethrough', createNameCover({ h: 3 })],
    ['an empty frame', createImageLayer({ path: null }, CENTER)],
    ['the transparent part of a cut-out', createImageLayer({ path: 'assets/cutout.png' }, CENTER)],
  ])('keeps a name under %s', async (name, cover) => {
    const { text } = await annotateLayers([createSentence(), cover]);

    expect(text).toBe('dear Anna dear');
  });
});

describe('areas and descriptions', () => {
  const createAnnotatedPhoto = (fields) =>
    createImageLayer({ description: 'Anna' }, { ...CENTER, link: WEB_LINK, note: 'Hi', ...fields });

  test('an area has its layer’s center, scaled size and rotation, but not its name', async () => {
    const fields = { x: 120, y: 80, scale: 2, rotation: 30, link: WEB_LINK, name: 'Private' };

    const { areas } = await annotateLayers([createShapeLayer({ w: 50, h: 20 }, fields)]);

    expect(areas).toEqual([
      { x: 120, y: 80, width: 100, height: 40, rotation: 30, label: '', url: WEB_LINK.url },
    ]);
  });

  test.each([
    ['hidden', [createAnnotatedPhoto({ visible: false })]],
    ['off the page', [createAnnotatedPhoto({ x: 460 })]],
    ['covered', [createAnnotatedPhoto(), createShapeLayer({}, CENTER)]],
    ['covered but for a sliver', [createAnnotatedPhoto(), createShapeLayer({ w: 90 }, CENTER)]],
  ])('a photo that is %s has no description, link or note', async (name, layers) => {
    expect(await annotateLayers(layers)).toEqual({ text: '', descriptions: [], areas: [] });
  });

  test.each([
    ['a small shape', createNameCover({ w: 6, h: 6 }, { y: 175 })],
    [
      'a scribble',
      createDrawingLayer({ strokes: [{ tool: 'brush', size: 8, points: [-9, 0, 9, 0] }] }, CENTER),
    ],
    ['an emoji', createSentence({ text: '😀', size: 24 })],
  ])('a photo with %s over its interior loses only its description', async (name, cover) => {
    expect(await annotateLayers([createAnnotatedPhoto(), cover])).toMatchObject({
      descriptions: [],
      areas: [{ label: '', url: WEB_LINK.url, note: 'Hi' }],
    });
  });

  test.each([
    ['a caption', createSentence({ text: 'Summer', size: 20 })],
    ['tape on its edge', createNameCover({ w: 50, h: 16 }, { y: 150 })],
    ['a translucent tint', createNameCover({}, { opacity: 0.4 })],
  ])('a photo under %s keeps its description, link and note', async (name, cover) => {
    const annotations = await annotateLayers([createAnnotatedPhoto(), cover]);

    expect(annotations).toMatchObject({
      descriptions: ['Anna'],
      areas: [{ label: 'Anna', url: WEB_LINK.url, note: 'Hi' }],
    });
  });

  test('a description leaves out a name that is covered elsewhere on the page', async () => {
    const photo = createImageLayer({ description: 'Anna’s dog' }, { x: 60, y: 60, note: 'Hi' });
    const name = createSentence({ text: 'ANNA', size: 24 });

    const annotations = await annotateLayers([photo, name, createNameCover()]);

    expect(annotations).toMatchObject({ descriptions: ['…’s dog'], areas: [{ label: '…’s dog' }] });
  });

  test.each([
    ['an uncovered QR code keeps', [], 1],
    ['a partly covered QR code loses', [createNameCover()], 0],
  ])('%s its link', async (name, upperLayers, expectedCount) => {
    const props = { shape: 'qr-code', qrText: WEB_LINK.url, w: 150, h: 150 };
    const qrCode = createShapeLayer(props, { ...CENTER, link: WEB_LINK });

    const { areas } = await annotateLayers([qrCode, ...upperLayers]);

    expect(areas).toHaveLength(expectedCount);
  });

  test('an outlined button under its label keeps its link', async () => {
    const button = createNameCover({ w: 320, fill: null, strokeWidth: 2 }, { link: WEB_LINK });

    const { areas } = await annotateLayers([button, createSentence()]);

    expect(areas).toHaveLength(1);
  });

  test('the label of a partly covered text leaves out the covered name', async () => {
    const { areas } = await annotateLayers([
      createSentence({}, { link: WEB_LINK }),
      createNameCover(),
    ]);

    expect(areas).toMatchObject([{ label: 'dear dear', url: WEB_LINK.url }]);
  });

  test('a link and a note that repeat the covered name are left out', async () => {
    const link = { type: 'url', url: 'mailto:annasmith@example.com' };

    const { areas } = await annotateLayers([
      createSentence({}, { link, note: 'Write to Anna' }),
      createNameCover(),
    ]);

    expect(areas).toEqual([]);
  });

  test('the creator is asked about a covered word that a note repeats', async () => {
    const layers = [createSentence({}, { note: 'anna' }), createNameCover()];
    const confirmRevealedWords = jest.fn();

    await packageBook({ pages: [createPage(), createPage({ layers })], confirmRevealedWords });

    expect(confirmRevealedWords.mock.calls).toEqual([[[{ word: 'Anna', pageIndex: 1 }]]]);
  });

  test('a note that repeats a covered word is shared once the creator confirms', async () => {
    const layers = [createSentence({}, { note: 'Anna' }), createNameCover()];

    const { annotations } = await packageBook({ layers, confirmRevealedWords: async () => true });

    expect(annotations).toMatchObject([{ text: 'dear dear', areas: [{ note: 'Anna' }] }]);
  });

  test('a page link has the current index of its page', async () => {
    const target = createPage();
    const link = { type: 'page', pageId: target.id };
    const cover = createPage({ layers: [createShapeLayer({}, { ...CENTER, link })] });

    const { annotations } = await packageBook({ pages: [cover, createPage(), target] });

    expect(annotations[0].areas).toMatchObject([{ pageIndex: 2 }]);
  });

  test.each([
    ['a deleted page', { type: 'page', pageId: 'deleted' }],
    ['a malformed address', { type: 'url', url: 'http://[' }],
  ])('a link to %s is left out', async (name, link) => {
    const { areas } = await annotateLayers([createShapeLayer({}, { ...CENTER, link })]);

    expect(areas).toEqual([]);
  });
});
