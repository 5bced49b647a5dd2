import { renameSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press, restartApp, typeText } from '../support/app';
import {
  openListedAppraisal,
  openNewEditor,
  openSeededEditor,
  readAppraisals,
  readLines,
} from '../support/editor';

async function takePhoto() {
  await press('Add photo');
  await press('Take a photo');
}

test('a line takes no more than four photos', async () => {
  const device = await openSeededEditor({ lines: [{ photoUris: ['a', 'b', 'c'] }] });
  await press('Add photo');
  await press('Choose from library');
  await screen.findByLabelText('Photo 4');

  expect(device.services.photoPicker.pick).toHaveBeenCalledWith('library', 1);
  expect(screen.queryByLabelText('Add photo')).toBeNull();
});

test('the viewer explains a missing file and removes a photo', async () => {
  const device = await openSeededEditor({ lines: [{ photoUris: ['a', 'b'] }] });
  await press('Photo 1');
  expect(await screen.findByText('This photo is not on this device')).toBeOnTheScreen();
  await press('Next photo');
  await screen.findByText('Photo 2 of 2');
  await press('Remove photo');

  await waitFor(async () => expect(await readLines(device)).toMatchObject([{ photoUris: ['a'] }]));
});

test('a swipe selects the adjacent photo', async () => {
  await openSeededEditor({ lines: [{ photoUris: ['a', 'b', 'c'] }] });
  await press('Photo 1');
  fireEvent.scroll(await screen.findByTestId('photo-pager'), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width, y: 0 } },
  });

  expect(await screen.findByText('Photo 2 of 3')).toBeOnTheScreen();
});

test('denied access hides the photos and offers Settings', async () => {
  const device = await openSeededEditor({ lines: [{ photoUris: ['a'] }] });
  device.faults.isPhotoAccessDenied = true;
  await takePhoto();
  await press('Enable in Settings');

  expect(device.services.system.openSettings).toHaveBeenCalled();
  expect(screen.queryByLabelText('Photo 1')).toBeNull();
});

test('ending the process while the camera is open keeps the lines and uses one free slot', async () => {
  const device = await openNewEditor();
  const linesAtCameraOpen = new Promise((resolve) => {
    jest.mocked(device.services.photoPicker.pick).mockImplementation(() => {
      resolve(readLines(device));
      return new Promise(() => undefined);
    });
  });
  await typeText('Item name', 'Scarf');
  await takePhoto();
  expect(await linesAtCameraOpen).toMatchObject([{ name: 'Scarf' }]);

  await restartApp(device);
  await openListedAppraisal(/Scarf/);
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Scarf');
  expect(await readAppraisals(device)).toHaveLength(1);
});

test('photos still show after the document directory moves', async () => {
  const device = await openSeededEditor();
  await takePhoto();
  await waitFor(async () => expect((await readLines(device))[0]?.photoUris).toHaveLength(1));
  const movedDirectory = `${device.state.fileDirectory}-moved`;
  renameSync(device.state.fileDirectory, movedDirectory);
  device.state.fileDirectory = movedDirectory;
  await restartApp(device);
  await openListedAppraisal(/シルクスカーフ/);

  const thumbnail = await screen.findByTestId('photo-thumbnail');
  expect(JSON.stringify(thumbnail.props.source)).toContain(movedDirectory);
});
