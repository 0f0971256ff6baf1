import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
