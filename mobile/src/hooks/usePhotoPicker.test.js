import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeTestPhoto } from '../../test/support/memoryDevice';
import { renderWithApp } from '../../test/support/renderWithApp';
import { createTestApp, openTestProject } from '../../test/support/testApp';
import { Button } from '../components/common';
import usePhotoPicker from './usePhotoPicker';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await openTestProject(app);
});

function PickButton({ options, onResult }) {
  const { pickPhotos } = usePhotoPicker();
  return <Button label="Pick" onPress={() => pickPhotos(options).then(onResult)} />;
}

function startPicking(options) {
  const onResult = jest.fn();
  renderWithApp(<PickButton options={options} onResult={onResult} />, app);
  fireEvent.press(screen.getByRole('button', { name: 'Pick' }));
  return onResult;
}

async function pickFromLibrary(uris, options) {
  app.device.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', uris });
  const onResult = startPicking({ allowsMultiple: true, ...options });
  await waitFor(() => expect(onResult).toHaveBeenCalled());
  return onResult.mock.lastCall[0];
}

test('a denied camera shows an explanation whose button opens Settings', async () => {
  app.device.photoPicker.takePhoto.mockResolvedValue({ status: 'denied', uris: [] });
  startPicking({ source: 'camera' });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(app.device.links.openSettings).toHaveBeenCalled());
});

test('an unreadable photo is skipped and reported', async () => {
  const uris = [await writeTestPhoto(app.device), await writeTestPhoto(app.device, { width: 77 })];
  await app.device.fileSystem.writeFile(uris[0], 'not an image');

  const photos = await pickFromLibrary(uris);

  expect(photos).toMatchObject([{ width: 77 }]);
  expect(screen.getByText('Photo 1 couldn’t be opened.')).toBeOnTheScreen();
});

test('photos past maxCount are left out and reported', async () => {
  const uris = [await writeTestPhoto(app.device), await writeTestPhoto(app.device)];

  const photos = await pickFromLibrary(uris, { maxCount: 1 });

  expect(photos).toHaveLength(1);
  expect(screen.getByText('Added 1 of 2 photos')).toBeOnTheScreen();
});
