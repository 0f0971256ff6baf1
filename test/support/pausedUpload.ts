import { listMediaFiles } from './mediaFiles';
import { buildUploadForm, createJpeg } from './memoryActions';
import { waitUntil } from './waitUntil';

const WITHHELD_BYTE_COUNT = 100;

/**
 * Sends all but the end of a photo and waits until the server is writing it to disk. Returns a
 * function that sends the rest and resolves with the reply.
 */
export async function startPausedUpload(environment, client, memoryId) {
  const encodedForm = new Response(buildUploadForm({ kind: 'image', file: await createJpeg() }));
  const bytes = new Uint8Array(await encodedForm.arrayBuffer());
  const initialFileCount = listMediaFiles(environment).length;
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const pendingReply = client.post(`/memories/${memoryId}/media`, readable, {
    'content-type': encodedForm.headers.get('content-type'),
  });
  await writer.write(bytes.subarray(0, -WITHHELD_BYTE_COUNT));
  await waitUntil(() => listMediaFiles(environment).length > initialFileCount);
  return async () => {
    await writer.write(bytes.subarray(-WITHHELD_BYTE_COUNT));
    await writer.close();
    return pendingReply;
  };
}
