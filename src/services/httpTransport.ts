import axios from 'axios';
import type { HttpMethod } from '../api/types';
import { ApiError, ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface TransferOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the uploaded share of the body, from 0 to 1. */
  onUploadProgress?(ratio: number): void;
}

export interface HttpRequest extends TransferOptions {
  method: HttpMethod;
  /** An OpenAPI path template, such as "/exams/{id}". */
  route: string;
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  headers: Record<string, string>;
}

export type HttpTransport = (request: HttpRequest) => Promise<unknown>;

function convertError(error: unknown, { method, route }: HttpRequest): unknown {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  const { response } = error;
  if (typeof response?.data?.code === 'string') {
    return new ApiError(response.status, response.data);
  }
  if (response?.status === 413) {
    return new ApiError(413, {
      code: 'payload_too_large',
      message: error.message,
      fieldErrors: [],
    });
  }
  // Any other response came from a proxy or a captive portal.
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ConnectionError(isTimeout ? 'timeout' : 'unreachable', `${method} ${route}`);
}

export function createHttpTransport(baseURL: string): HttpTransport {
  const http = axios.create({ baseURL, paramsSerializer: { indexes: null } });

  return async request => {
    const { method, route, path = {}, body, onUploadProgress } = request;
    const isUpload = body instanceof FormData;
    try {
      const response = await http.request({
        method,
        url: route.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(path[name] ?? '')),
        params: request.query,
        data: body,
        // Without this type, axios labels FormData as URL-encoded, which Android refuses to send.
        headers: isUpload
          ? { ...request.headers, 'Content-Type': 'multipart/form-data' }
          : request.headers,
        signal: request.signal,
        timeout: request.timeoutMs ?? (isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
      });
      // A captive portal's 200 must not be mistaken for the server's acknowledgement.
      if (!response.headers['x-request-id']) {
        throw new ConnectionError('unreachable', `${method} ${route}`);
      }
      return response.data;
    } catch (error) {
      throw convertError(error, request);
    }
  };
}
