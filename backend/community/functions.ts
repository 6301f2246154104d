import type { Server } from '../server';
import type { FunctionGroup } from '../triggers';

export function communityFunctions(server: Server): FunctionGroup {
  void server;
  return {};
}
