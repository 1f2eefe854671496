import type { UploadableFile } from '../domain/platform/files';

/**
 * Returns the SDK options that send `file` as the multipart field "file". The SDK's own
 * serializer accepts only a Blob, and React Native refers to a file by its URI.
 */
export function buildUploadOptions(file: UploadableFile) {
  const formData = new FormData();
  file.appendToFormData(formData, 'file');
  // The empty Blob satisfies the generated type; only the serializer's result is sent.
  return { body: { file: new Blob() }, bodySerializer: () => formData };
}
