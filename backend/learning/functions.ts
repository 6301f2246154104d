import type { Server } from '../server';
import type { FunctionGroup } from '../triggers';

export function learningFunctions(server: Server): FunctionGroup {
  void server;
  return {};
}
