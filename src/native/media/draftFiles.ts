import { Directory, File, Paths } from 'expo-file-system';

import type { DraftFileStore } from '@/models/media';

/** Drafts store file names only, because the path of an iOS container changes with app updates. */
const getDraftDirectory = () => new Directory(Paths.document, 'drafts');
const getDraftFile = (fileName: string) => new File(getDraftDirectory(), fileName);

/** Runs a synchronous file operation so that an exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export const draftFiles: DraftFileStore = {
  importFile: async ({ uri }, id) => {
    // iOS players choose a decoder by the extension.
    const extension = /\.[a-z0-9]+$/i.exec(uri)?.[0].toLowerCase() ?? '';
    const fileName = id + extension;
    getDraftDirectory().create({ idempotent: true });
    await new File(uri).copy(getDraftFile(fileName), { overwrite: true });
    return fileName;
  },
  getFileUri: (fileName) =>
    runAsync(() => {
      const file = getDraftFile(fileName);
      return file.exists ? file.uri : null;
    }),
  createUploadPart: (fileName, mimeType) =>
    runAsync(() => ({ uri: getDraftFile(fileName).uri, name: fileName, type: mimeType })),
  removeFile: (fileName) =>
    runAsync(() => {
      const file = getDraftFile(fileName);
      if (file.exists) file.delete();
    }),
  listFileNames: () =>
    runAsync(() => {
      const directory = getDraftDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    }),
};
