import { NO_FILTER, type FundFilter, type FundOrder } from '@/core/funds/catalogue/screener';
import { storedOnDevice } from '../common/storedOnDevice';

export interface ScreenerState {
  filter: FundFilter;
  order: FundOrder;
}

export const useScreenerStore = storedOnDevice<ScreenerState>('screener', {
  filter: NO_FILTER,
  order: { figure: 'score', isDescending: true },
});

export function setFilter(filter: FundFilter): void {
  useScreenerStore.setState({ filter });
}
