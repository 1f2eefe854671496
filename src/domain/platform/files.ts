/** A file on the device that can be sent as one part of a multipart request. */
export interface UploadableFile {
  name: string;
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickCsvFile(): Promise<UploadableFile | null>;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

/** Each method resolves, without an error, when the user cancels. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
