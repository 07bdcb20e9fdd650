import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { throwIfCancelled } from '../utils/errors';

// Both platforms report the HTTP status of a failed download only in the error message.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

const getDirectoryUri = (directory) => directory.uri.replace(/\/$/, '');

function runWithHandle(uri, mode, task) {
  const handle = new File(uri).open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Writes are neither atomic nor synced, and the parent directory of a target must exist. */
export const fileSystem = {
  documentDirectory: getDirectoryUri(Paths.document),
  cacheDirectory: getDirectoryUri(Paths.cache),

  hasFile: async (uri) => new File(uri).exists,
  /** Resolves to null for a missing file. */
  getFileSize: async (uri) => new File(uri).size,
  readText: async (uri) => new File(uri).text(),
  readBytes: async (uri) => new File(uri).bytes(),
  /** `uri` must be a `file://` URI. The result is shorter than `length` at the end of the file. */
  readRange: async (uri, offset, length) =>
    runWithHandle(uri, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  writeFile: async (uri, content) => new File(uri).write(content),
  // Uses a handle, because on iOS `write` with `append` raises an uncatchable exception on a full
  // disk. The file must exist.
  appendBytes: async (uri, bytes) =>
    runWithHandle(uri, FileMode.Append, (handle) => handle.writeBytes(bytes)),
  copyFile: async (sourceUri, targetUri) =>
    new File(sourceUri).copy(new File(targetUri), { overwrite: true }),
  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(new File(targetUri), { overwrite: true }),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),

  createDirectory: async (uri) =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getDirectorySize(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.size : 0;
  },
  getAvailableBytes: async () => Paths.availableDiskSpace,

  /** If the server answered, the error's `status` is the HTTP status. */
  async downloadFile(url, uri, { signal, onProgress } = {}) {
    try {
      await File.downloadFileAsync(url, new File(uri), {
        idempotent: true,
        signal,
        onProgress({ bytesWritten, totalBytes }) {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
    } catch (error) {
      throwIfCancelled(signal);
      const statusMatch = HTTP_STATUS_PATTERN.exec(error.message);
      if (statusMatch) error.status = Number(statusMatch[1]);
      throw error;
    }
  },

  appendFormFile: (formData, fieldName, { uri, name, type }) =>
    formData.append(fieldName, { uri, name, type }),
  getImageSource: (uri) => ({ uri }),
};
