import { fearGreedResource, indexResource } from '@/lib/market/gauges';
import { markOutdated, type Resource } from '@/lib/market/resource';
import { fundResource, seriesResource } from '@/lib/market/resources';

function resourcesAt(href: string): Resource<unknown>[] {
  const [, screen, code] = href.split(/[/?]/);
  if (screen === 'fund') return [fundResource(code), seriesResource(code)];
  if (screen === 'valuation') return [indexResource(decodeURIComponent(code))];
  return screen === 'fear-greed' ? [fearGreedResource] : [];
}

/** Call before opening a notice. An alert tells of new data, which the device's older copy would contradict. */
export function refreshAlertSubject(href: string): void {
  resourcesAt(href).forEach(markOutdated);
}
