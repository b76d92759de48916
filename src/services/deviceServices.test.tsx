import '@test/nativeMocks';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';

import { deviceServices } from './deviceServices';

const { shareFile, pickFile, DatePicker } = deviceServices;

beforeEach(() => jest.clearAllMocks());

describe('shareFile', () => {
  test.each([
    ['report.csv', 'text/csv', 'public.comma-separated-values-text'],
    ['backup.json', 'application/json', 'public.json'],
  ] as const)('overwrites %s in the cache and shares it as %s', async (name, mimeType, UTI) => {
    await shareFile({ name, mimeType, text: 'the previous export' });
    await shareFile({ name, mimeType, text: 'Zoë' });

    const file = new File(Paths.cache, name);
    expect(await file.text()).toBe('Zoë');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType, UTI });
  });

  test('rejects without opening the share sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(shareFile({ name: 'report.csv', mimeType: 'text/csv', text: '' })).rejects.toThrow(
      'ENOSPC',
    );
    expect(shareAsync).not.toHaveBeenCalled();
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
  const picker = <DatePicker date="2025-03-15" label="Date" language="nb" {...callbacks} />;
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

    test('opens one dialog and reports the local date', async () => {
      openDialog.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
      render(picker);

      await waitFor(() => expect(callbacks.onSelect).toHaveBeenCalledWith('2025-12-31'));
      expect(openDialog.mock.calls).toMatchObject([[{ value: localMidnightMs }]]);
    });

    test('reports a dismissed dialog without a date', async () => {
      openDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
      render(picker);

      await waitFor(() => expect(callbacks.onDismiss).toHaveBeenCalledTimes(1));
      expect(callbacks.onSelect).not.toHaveBeenCalled();
    });
  }
});
