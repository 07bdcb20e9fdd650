import { fireEvent, screen } from '@testing-library/react-native';

import { openTestBook } from '../../../../test/support/book';
import { createTestProject, createTextLayer } from '../../../../test/support/builders';
import { renderWithApp } from '../../../../test/support/renderWithApp';
import { MAX_QR_TEXT_LENGTH } from '../../../constants/limits';
import { EditorContext } from '../../../context/EditorContext';
import { createNewQrCode } from '../../../document/qrCodeLayer';
import { selectSelectedLayers } from '../../../store/editorSlice';
import { insertLayers } from '../../../store/editThunks';
import { selectToast } from '../../../store/toastSlice';
import LinkSheet from './LinkSheet';

const OLD_URL = 'https://old.example/';
const qrCode = createNewQrCode(createTestProject(), OLD_URL);

jest.useFakeTimers();

async function renderSheet(layer) {
  const app = await openTestBook();
  app.store.dispatch(insertLayers([layer]));
  renderWithApp(
    <EditorContext value={{ closePanel: jest.fn() }}>
      <LinkSheet />
    </EditorContext>,
    app,
  );
  return {
    getLayer: () => selectSelectedLayers(app.store.getState())[0],
    getToast: () => selectToast(app.store.getState()),
  };
}

const getAddressField = () => screen.getByLabelText('Web or email address');
const enterAddress = (text) => fireEvent.changeText(getAddressField(), text);
const closeSheet = () => screen.rerender(<></>);

test('the address in a pasted sentence is saved and shown', async () => {
  const { getLayer } = await renderSheet(createTextLayer());

  enterAddress('Watch this https://example.com/v');

  expect(getLayer().link.url).toBe('https://example.com/v');
  expect(screen.getByText('Links to example.com/v')).toBeOnTheScreen();
});

test('closing the sheet reports refused text', async () => {
  const { getLayer, getToast } = await renderSheet(createTextLayer());
  enterAddress('www.example,com');

  closeSheet();

  expect(getToast().title).toBe('Link not saved');
  expect(getLayer().link).toBeNull();
});

test('closing the sheet reports nothing for an unedited link', async () => {
  const link = { type: 'url', url: 'https://www.example,com/' };
  const { getToast } = await renderSheet(createTextLayer({}, { link }));

  closeSheet();

  expect(getToast()).toBeNull();
});

test('a new link changes the content of a QR code', async () => {
  const { getLayer } = await renderSheet(qrCode);

  enterAddress('new.example');

  const url = 'https://new.example/';
  expect(getLayer()).toMatchObject({ props: { qrText: url }, link: { url } });
});

test('erasing the link of a QR code restores its initial content', async () => {
  const { getLayer } = await renderSheet(qrCode);

  enterAddress('old.ex');
  enterAddress('');

  expect(getLayer()).toMatchObject({ props: { qrText: OLD_URL }, link: null });
});

test('a link that is too long for a QR code is refused', async () => {
  const { getLayer } = await renderSheet(qrCode);

  enterAddress(`example.com/${'a'.repeat(MAX_QR_TEXT_LENGTH)}`);
  fireEvent(getAddressField(), 'blur');

  expect(screen.getByText(/A QR code holds up to/)).toBeOnTheScreen();
  expect(getLayer()).toMatchObject({ props: { qrText: OLD_URL }, link: { url: OLD_URL } });
});

test('a QR code has no Go to page tab', async () => {
  await renderSheet(qrCode);

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Go to page')).toBeNull();
});

test('a link to a deleted page counts as no link', async () => {
  await renderSheet(createTextLayer({}, { link: { type: 'page', pageId: 'deleted' } }));

  expect(getAddressField()).toBeOnTheScreen();
  expect(screen.queryByText(/replaces its current one/)).toBeNull();
});
