import '@test/nativeMocks';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, PixelRatio, Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceServices } from './deviceServices';

const { shareFile, shareText, sharePicture, pickFile, DatePicker } = deviceServices;

beforeEach(() => jest.clearAllMocks());

function expectSharedFile(file: File, mimeType: string): void {
  if (Platform.OS === 'ios') {
    expect(Share.share).toHaveBeenLastCalledWith(
      { url: file.uri },
      { excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'] },
    );
  } else {
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType });
  }
}

test.each([
  ['shareFile', () => shareFile({ name: 'details.txt', mimeType: 'text/plain', text: '' })],
  ['shareText', () => shareText('12–9')],
])('%s reports the result only where the platform does', async (_name, share) => {
  if (Platform.OS === 'android') return expect(await share()).toBe('unknown');
  expect(await share()).toBe('shared');
  jest.mocked(Share.share).mockResolvedValueOnce({ action: Share.dismissedAction });
  expect(await share()).toBe('cancelled');
});

test('sharePicture captures widthPx pixels at any screen scale and shares the decoded PNG', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValueOnce(btoa('PNG'));
  const view = { measure: (callback) => callback(0, 0, 320, 400, 0, 0) } as View;
  await sharePicture(view, { name: 'result.png', widthPx: 1080 });

  const expectedSize =
    Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  const file = new File(Paths.cache, 'result.png');
  expect(captureRef).toHaveBeenCalledWith(view, expect.objectContaining(expectedSize));
  expect(await file.text()).toBe('PNG');
  expectSharedFile(file, 'image/png');
});

describe('shareFile', () => {
  test('overwrites the file in the cache and shares it', async () => {
    await shareFile({ name: 'report.csv', mimeType: 'text/csv', text: 'the previous export' });
    await shareFile({ name: 'report.csv', mimeType: 'text/csv', text: 'Zoë' });

    const file = new File(Paths.cache, 'report.csv');
    expect(await file.text()).toBe('Zoë');
    expectSharedFile(file, 'text/csv');
  });

  test('rejects without opening the share sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(shareFile({ name: 'report.csv', mimeType: 'text/csv', text: '' })).rejects.toThrow(
      'ENOSPC',
    );
    expect(shareAsync).not.toHaveBeenCalled();
    expect(Share.share).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  test('returns the byte size and the text of the cached copy', async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.create();
    file.write('Zoë');
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: file.uri, name: 'backup.json', lastModified: 0 }],
    });
    const pickedFile = await pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
    expect(pickedFile?.sizeBytes).toBe(4);
    expect(await pickedFile?.readText()).toBe('Zoë');
  });

  test('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('copy failed'));
    await expect(pickFile()).rejects.toThrow('copy failed');
  });
});

describe('DatePicker', () => {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  const picker = (
    <DatePicker
      date="2025-03-15"
      label="Date"
      language="nb"
      confirmLabel="Ferdig"
      cancelLabel="Avbryt"
      {...callbacks}
    />
  );
  const localMidnightMs = new Date(2025, 2, 15).getTime();
  const timestamp = new Date(2025, 11, 31, 23, 59).getTime();

  if (Platform.OS === 'ios') {
    test('shows an inline calendar in the app language and reports the local date', () => {
      render(picker);
      const calendar = screen.getByLabelText('Date');
      fireEvent(calendar, 'change', { nativeEvent: { timestamp } });

      expect(calendar.props).toMatchObject({
        date: localMidnightMs,
        displayIOS: 'inline',
        locale: 'nb',
      });
      expect(callbacks.onSelect).toHaveBeenCalledWith('2025-12-31');
    });
  } else {
    const openDialog = NativeModules.RNCDatePicker.open;

    test('opens one dialog with translated buttons and reports the local date', async () => {
      openDialog.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
      render(picker);

      await waitFor(() => expect(callbacks.onSelect).toHaveBeenCalledWith('2025-12-31'));
      expect(openDialog.mock.calls).toMatchObject([
        [
          {
            value: localMidnightMs,
            dialogButtons: { positive: { label: 'Ferdig' }, negative: { label: 'Avbryt' } },
          },
        ],
      ]);
    });

    test('reports a dismissed dialog without a date', async () => {
      openDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
      render(picker);

      await waitFor(() => expect(callbacks.onDismiss).toHaveBeenCalledTimes(1));
      expect(callbacks.onSelect).not.toHaveBeenCalled();
    });
  }
});
