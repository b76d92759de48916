import type { KeyValueStorage, Services } from '@/services/services';

type Sharing = 'shareFile' | 'shareText' | 'sharePicture';

const createShareMock = <Name extends Sharing>() =>
  jest.fn<ReturnType<Services[Sharing]>, Parameters<Services[Name]>>(async () => 'shared');

/** Services whose share sheet succeeds and whose file picker is cancelled. */
export function createFakeServices<Storage extends KeyValueStorage>(storage: Storage) {
  return {
    storage,
    shareFile: createShareMock<'shareFile'>(),
    shareText: createShareMock<'shareText'>(),
    sharePicture: createShareMock<'sharePicture'>(),
    pickFile: jest.fn<ReturnType<Services['pickFile']>, []>(async () => null),
    DatePicker: () => null,
  } satisfies Services;
}
