import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../../domain/platform/files';

// Some Android providers report a CSV file as plain text.
const CSV_TYPES = [types.csv, types.plainText].flat();

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickCsvFile() {
      try {
        const [{ uri, name: pickedName }] = await pick({ type: CSV_TYPES });
        const name = pickedName ?? 'import.csv';
        return {
          name,
          appendTo: (formData, fieldName) =>
            formData.append(fieldName, { uri, name, type: 'text/csv' }),
        };
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
