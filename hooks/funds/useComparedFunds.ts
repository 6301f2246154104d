import { router } from 'expo-router';
import { MAX_COMPARED } from '@/core/funds/comparison';
import { isFundCode } from '@/core/funds/fund';
import { fundResource } from '@/lib/market/resources';
import { useResources } from '../common/useResources';
import { useTray, type Tray } from './useTray';

/** The funds in the tray, or else those that a link names. Opening a link leaves the user's own tray as it was. */
export function useComparedFunds(linkedCodes: string | undefined): Tray {
  const tray = useTray('funds');
  const codes = [...new Set(linkedCodes?.split(','))].filter(isFundCode).slice(0, MAX_COMPARED);
  const funds = useResources(codes.map(fundResource)).data;
  if (codes.length === 0) return tray;
  const show = (shown: string[]): void => router.setParams({ codes: shown.join() });
  return {
    items: codes.map((code, place) => ({ id: code, name: funds[place]?.name ?? code })),
    add: ({ id }) => show([...codes, id]),
    remove: (id) => show(codes.filter((code) => code !== id)),
  };
}
