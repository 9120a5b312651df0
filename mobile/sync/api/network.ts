import './zodWithoutEval';
import { createApi } from './api';
import type { Network } from '../platform';
import { openStream, transport } from './transport';

/** Only ever imported dynamically: axios, zod and the event stream stay out of the first screen's download. */
export const network: Network = { api: (token) => createApi(transport, token), openStream };
