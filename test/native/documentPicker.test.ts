import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createNativeDocumentPicker } from '../../src/infrastructure/native/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const PICKED_URI = 'content://documents/1';
const CACHED_URI = 'file:///cache/import.csv';

test('the cached copy is uploaded under the name of the picked file', async () => {
  (pick as jest.Mock).mockResolvedValue([
    { uri: PICKED_URI, name: 'residents.csv' },
  ]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: PICKED_URI, localUri: CACHED_URI },
    ]);
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  const file = await createNativeDocumentPicker().pickCsvFile();
  file?.appendToFormData(formData, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: CACHED_URI,
    name: 'residents.csv',
    type: 'text/csv',
  });
});

test('closing the picker is not an error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createNativeDocumentPicker().pickCsvFile()).toBeNull();
});
