import type { Server } from '../server';
import type { FunctionGroup } from '../triggers';

export function alertFunctions(server: Server): FunctionGroup {
  void server;
  return {};
}
