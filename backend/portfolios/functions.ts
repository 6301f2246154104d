import type { Server } from '../server';
import type { FunctionGroup } from '../triggers';

export function portfolioFunctions(server: Server): FunctionGroup {
  void server;
  return {};
}
