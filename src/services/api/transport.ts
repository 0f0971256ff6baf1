import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';

import { createNetworkError, toApiError } from './apiError';

export interface Credentials {
  getToken: () => string | null;
  /** The server no longer accepts `token`. */
  onTokenRejected: (token: string) => void;
}

export interface Page<Item> {
  items: Item[];
  totalCount: number;
  /** Passed back to load the next page; null on the last one. */
  nextPageQuery: string | null;
}

export type Transport = ReturnType<typeof createTransport>;

function parseReply<Schema extends z.ZodType>(schema: Schema, reply: AxiosResponse) {
  const result = schema.safeParse(reply.data);
  if (!result.success) throw createNetworkError();
  return result.data;
}

/** Adds the bearer token, validates replies, and rejects with `ApiError` only. */
export function createTransport(httpClient: AxiosInstance, credentials: Credentials) {
  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const token = credentials.getToken();
    const headers = token
      ? { ...config.headers, Authorization: `Bearer ${token}` }
      : config.headers;
    try {
      return await httpClient.request({ ...config, headers });
    } catch (cause) {
      const error = toApiError(cause);
      if (token && error.code === 'unauthenticated') credentials.onTokenRejected(token);
      throw error;
    }
  }

  return {
    sendCommand: async (config: AxiosRequestConfig): Promise<void> => {
      const reply = await sendRequest(config);
      if (reply.status !== 204) throw createNetworkError();
    },

    requestJson: async <Schema extends z.ZodType>(schema: Schema, config: AxiosRequestConfig) =>
      parseReply(schema, await sendRequest(config)),

    requestPage: async <Schema extends z.ZodType>(
      itemSchema: Schema,
      path: string,
      pageQuery = '',
    ): Promise<Page<z.output<Schema>>> => {
      const reply = await sendRequest({ url: path + pageQuery });
      return {
        items: parseReply(itemSchema.array(), reply),
        totalCount: Number(reply.headers['x-total-count']),
        nextPageQuery: /(\?[^>]*)>;\s*rel="next"/.exec(String(reply.headers.link))?.[1] ?? null,
      };
    },
  };
}
