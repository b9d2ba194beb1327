import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {isApiError, type ApiError} from './errors';
import type {SendRequest} from './http';

interface EndpointRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

const sendEndpointRequest: BaseQueryFn<
  EndpointRequest,
  unknown,
  ApiError
> = async ({url, method, body, params}, {extra}) => {
  const {sendRequest} = extra as {sendRequest: SendRequest};
  try {
    return {data: await sendRequest({url, method, params, data: body})};
  } catch (error) {
    if (isApiError(error)) {
      return {error};
    }
    throw error;
  }
};

/** generated.ts adds the endpoints, from the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
