import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestProject } from '../../test/support/builders';
import { createErrorResponse, mockHttp } from '../../test/support/httpMock';
import { renderWithApp } from '../../test/support/renderWithApp';
import { addTestProject, createTestApp } from '../../test/support/testApp';
import { Button } from '../components/common';
import { createPage } from '../document/factories';
import { createNewQrCode } from '../document/qrCodeLayer';
import { hasChangedSinceShared } from '../document/shareInfo';
import { connectAccount } from '../store/accountThunks';
import { selectProjectSummary } from '../store/librarySlice';
import { openProject } from '../store/openProjectThunks';
import { updateShareInfo } from '../store/projectThunks';
import { selectToast } from '../store/toastSlice';
import useShareActions from './useShareActions';

const OLD_LINK = 'https://snipfold.test/v/old';
const NEW_LINK = 'https://snipfold.test/v/new';
const EMAIL = 'anna@example.com';

jest.useFakeTimers();

/** The QR code is on the second page, which opening the book does not load. */
async function createSharedBook({
  qrText = OLD_LINK,
  isOpen = true,
  response = { data: { webLink: NEW_LINK } },
} = {}) {
  const app = await createTestApp();
  const layers = [createNewQrCode(createTestProject(), qrText)];
  const pages = [createPage(), createPage({ id: 'qr-page', layers })];
  const { id, updatedAt } = await addTestProject(app, { project: { type: 'book' }, pages });
  mockHttp(app.services.apiClient, {
    'POST /auth/verify': { data: { token: 'token' } },
    [`PATCH /shares/${id}`]: response,
  });
  await app.store.dispatch(connectAccount(EMAIL, '123456'));
  await app.store.dispatch(
    updateShareInfo(id, {
      status: 'shared',
      webLink: OLD_LINK,
      projectUpdatedAt: updatedAt,
      serverUrl: 'https://snipfold.test',
      ownerEmail: EMAIL,
    }),
  );
  if (isOpen) await app.store.dispatch(openProject(id));
  jest.setSystemTime(Date.now() + 1000);
  return { ...app, projectId: id };
}

function ResetButton({ projectId, onRequest }) {
  const { requestLinkReset } = useShareActions();
  return <Button label="Request" onPress={() => onRequest(requestLinkReset(projectId))} />;
}

async function resetLink(app) {
  const onRequest = jest.fn();
  renderWithApp(<ResetButton projectId={app.projectId} onRequest={onRequest} />, app);
  await act(async () => fireEvent.press(screen.getByLabelText('Request')));
  await act(async () => {
    fireEvent.press(screen.getByLabelText('Reset link'));
    await onRequest.mock.lastCall[0];
  });
}

const readStoredQrCode = async ({ services, projectId }) =>
  (await services.projects.readPage(projectId, 'qr-page')).layers[0];

const isBookChanged = ({ store, projectId }) =>
  hasChangedSinceShared(selectProjectSummary(store.getState(), projectId));

test.each([
  ['an open', true],
  ['a closed', false],
])('a reset saves the new link in the QR code of %s book', async (_, isOpen) => {
  const app = await createSharedBook({ isOpen });

  await resetLink(app);

  expect(await readStoredQrCode(app)).toMatchObject({
    props: { qrText: NEW_LINK },
    link: { url: NEW_LINK },
  });
});

test('a reset that rewrites a QR code marks the book as changed, and says so', async () => {
  const app = await createSharedBook();

  await resetLink(app);

  expect(isBookChanged(app)).toBe(true);
  expect(selectToast(app.store.getState()).description).toMatch(/links and QR codes/);
});

test('a reset leaves a book without its own link unchanged', async () => {
  const app = await createSharedBook({ qrText: 'https://example.com/' });

  await resetLink(app);

  expect(isBookChanged(app)).toBe(false);
  expect(selectToast(app.store.getState())).toEqual({
    tone: 'success',
    title: 'The book has a new link',
  });
});

test('a failed reset keeps the QR code', async () => {
  const app = await createSharedBook({ response: createErrorResponse(500, 'internal_error') });

  await resetLink(app);

  expect((await readStoredQrCode(app)).props.qrText).toBe(OLD_LINK);
});
