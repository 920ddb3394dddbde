import { AxiosError } from 'axios';

/** The request reached no server. A timeout or a refusal is not this. */
export const isUnreachableError = error => error?.code === AxiosError.ERR_NETWORK;

/** The `code` of the server's error response, if there was one. */
export const getErrorCode = error => error?.response?.data?.code;

const MESSAGES_BY_ERROR_CODE = {
  not_found: 'This charger is not in our list.',
  already_free: 'A stall is free right now.',
  subscription_limit: 'You have reached the limit of alerts. Turn one off first.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
};

/** Returns the sentence that the user sees for a failed request. */
export function describeError(error) {
  if (isUnreachableError(error)) {
    return "Kosong can't be reached. Check your connection.";
  }
  if (error.code === AxiosError.ECONNABORTED) {
    return 'The server took too long to answer.';
  }
  return MESSAGES_BY_ERROR_CODE[getErrorCode(error)] ?? 'The server had a problem.';
}
