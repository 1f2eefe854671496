import type {
  DocumentPicker,
  Sharing,
} from '../../../src/domain/platform/files';
import type { DeviceSimulator } from '../deviceSimulator';

function downloadFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(accept: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserSharing(simulator: DeviceSimulator): Sharing {
  return {
    shareText: async sharedText => simulator.setState({ sharedText }),

    async shareFile({ name, mimeType, content }) {
      const file = new File([content], name, { type: mimeType });
      simulator.setState({ sharedFile: { name, text: await file.text() } });
      downloadFile(file);
    },

    async copyText(copiedText) {
      simulator.setState({ copiedText });
      await navigator.clipboard.writeText(copiedText);
    },
  };
}

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickCsvFile() {
      const file = await chooseFile('.csv,text/csv');
      if (!file) {
        return null;
      }
      return {
        name: file.name,
        appendToFormData: (formData, fieldName) =>
          formData.append(fieldName, file),
      };
    },
  };
}
