import { httpFeed } from '@/backend/market/feed/httpFeed';
import { loopbackPort } from './loopback';

export async function feedServing(answer, timeoutMs, token = 'secret') {
  return httpFeed(`http://127.0.0.1:${await loopbackPort(answer)}/v1/`, token, timeoutMs);
}
