import { router } from 'expo-router';
import type { TradeKind } from '@/core/ledger/model/trade';
import type { TradeLink } from '@/core/ledger/model/tradeLink';

export function openTradeForm(params: TradeLink<TradeKind> = {}): void {
  router.push({ pathname: '/trade/new', params });
}

export function openTrade(id: string): void {
  router.push(`/trade/${id}`);
}

export function openHolding(code: string, account?: string): void {
  router.push({ pathname: '/ledger/[code]', params: { code, account } });
}

export function openFund(code: string): void {
  router.push(`/fund/${code}`);
}

export function openManager(id: string): void {
  router.push({ pathname: '/manager/[id]', params: { id } });
}

export function openStock(code: string): void {
  router.push({ pathname: '/stock/[code]', params: { code } });
}

export function openCompany(name: string): void {
  router.push({ pathname: '/company/[name]', params: { name } });
}

export function openIndex(code: string): void {
  router.push({ pathname: '/valuation/[code]', params: { code } });
}

export function openIndexFunds(code: string): void {
  router.push({ pathname: '/index-funds/[code]', params: { code } });
}

export function openCircle(id: string): void {
  router.push(`/circle/${id}`);
}

export function openPost(id: string): void {
  router.push(`/post/${id}`);
}

export function openPerson(uid: string): void {
  router.push(`/user/${uid}`);
}
