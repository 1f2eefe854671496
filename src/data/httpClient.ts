import axios, {
  type AxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { zErrorBody } from '../domain/api';
import {
  ApiError,
  type ApiErrorCode,
  parseErrorBody,
} from '../domain/apiError';
import type { Credentials } from './credentials';
import { type Client, createClient } from './generated/client';

export type HttpClient = Client;

export const REQUEST_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';
/** For responses without an error body, which come from the framework or a proxy. */
const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  413: 'payload_too_large',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

/** Creates a client for the generated SDK. Every failed request rejects with an `ApiError`. */
export function createHttpClient(
  serverUrl: string,
  credentials?: Credentials,
): HttpClient {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  if (credentials) {
    addAuthentication(instance, credentials);
  }
  instance.interceptors.response.use(undefined, error => {
    throw axios.isAxiosError(error) ? convertToApiError(error) : error;
  });
  return createClient({
    axios: instance,
    baseURL: serverUrl,
    throwOnError: true,
  });
}

function addAuthentication(instance: AxiosInstance, credentials: Credentials) {
  function attachToken(config: InternalAxiosRequestConfig) {
    const token = credentials.getToken();
    if (token) {
      config.headers.Authorization = BEARER_PREFIX + token;
    }
    return config;
  }

  instance.interceptors.request.use(attachToken);
  instance.interceptors.response.use(undefined, async (error: AxiosError) => {
    const { config, response } = error;
    const header = config?.headers.Authorization;
    if (response?.status !== 401 || !config || typeof header !== 'string') {
      throw error;
    }
    if (!(await credentials.renewToken(header.slice(BEARER_PREFIX.length)))) {
      throw error;
    }
    // The default instance has no interceptors, so a second 401 cannot start a loop.
    return axios.request(attachToken(config));
  });
}

function convertToApiError({ code, message, response }: AxiosError): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'network', { message });
  }
  const { status } = response;
  const body = zErrorBody.safeParse(response.data);
  return body.success
    ? parseErrorBody(body.data, status)
    : new ApiError(CODES_BY_STATUS[status] ?? 'unexpected', {
        message,
        status,
      });
}
