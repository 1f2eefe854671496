import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../../domain/platform/files';

// Android reports some CSV files as plain text, and those sent from Windows as Excel files.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();
const DEFAULT_FILE_NAME = 'import.csv';

/** The file is uploaded again after its preview, when the picker's temporary `uri` can be gone. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickCsvFile() {
      try {
        const [pickedFile] = await pick({ type: CSV_TYPES });
        const name = pickedFile.name ?? DEFAULT_FILE_NAME;
        const uri = await copyToCache(pickedFile.uri);
        return {
          name,
          appendToFormData: (formData, fieldName) =>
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
