import axios from 'axios';
import { SECOND_MS } from '../config/constants';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must fail and not be stored.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}
