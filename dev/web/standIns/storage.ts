import { createStore, del, get, keys, set } from 'idb-keyval';

import type { DraftFileStore } from '@/models/media';
import type { TokenStorage } from '@/models/storage';

import { readCachedFile } from './fileCache';

const TOKEN_KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  removeToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

const blobStore = createStore('draft-files', 'blobs');
const objectUrls = new Map<string, string>();

export const draftFiles: DraftFileStore = {
  importFile: async (file, id) => {
    const fileName = `${id}.${file.kind}`;
    // A picked `File` only refers to the user's file, so its bytes are copied.
    const bytes = await readCachedFile(file).arrayBuffer();
    await set(fileName, new Blob([bytes], { type: file.mimeType }), blobStore);
    return fileName;
  },
  getFileUri: async (fileName) => {
    const blob = await get<Blob>(fileName, blobStore);
    if (!blob) return null;
    const uri = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
    objectUrls.set(fileName, uri);
    return uri;
  },
  createUploadPart: async (fileName, mimeType) => {
    const blob = await get<Blob>(fileName, blobStore);
    if (!blob) throw new Error(`There is no draft file with fileName=${fileName}.`);
    return new File([blob], fileName, { type: mimeType });
  },
  removeFile: async (fileName) => {
    await del(fileName, blobStore);
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
    objectUrls.delete(fileName);
  },
  listFileNames: () => keys<string>(blobStore),
};
