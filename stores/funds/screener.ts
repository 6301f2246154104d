import { NO_FILTER, type FundFilter, type FundOrder } from '@/core/funds/catalogue/screener';
import { WriteError } from '@/lib/common/errors';
import { storedOnDevice } from '../common/storedOnDevice';

export interface ScreenerState {
  filter: FundFilter;
  order: FundOrder;
}

export interface SavedFilter extends ScreenerState {
  name: string;
}

const MAX_SAVED_FILTERS = 20;
export const MAX_FILTER_NAME_LENGTH = 30;

export const useScreenerStore = storedOnDevice<ScreenerState & { saved: SavedFilter[] }>('screener', {
  filter: NO_FILTER,
  order: { figure: 'score', isDescending: true },
  saved: [],
});

export function setFilter(filter: FundFilter): void {
  useScreenerStore.setState({ filter });
}

/** Keeps the filter and the order that are in force under a name. */
export function saveFilter(typedName: string): void {
  const { filter, order, saved } = useScreenerStore.getState();
  const name = typedName.trim();
  if (name === '' || name.length > MAX_FILTER_NAME_LENGTH) throw new WriteError((t) => t('error.nameLength'));
  if (saved.some((other) => other.name === name)) throw new WriteError((t) => t('screener.saved.nameTaken'));
  if (saved.length >= MAX_SAVED_FILTERS)
    throw new WriteError((t) => t('screener.saved.full', { max: MAX_SAVED_FILTERS }));
  useScreenerStore.setState({ saved: [{ name, filter, order }, ...saved] });
}

export function applySavedFilter({ filter, order }: SavedFilter): void {
  useScreenerStore.setState({ filter, order });
}

export function deleteSavedFilter(name: string): void {
  useScreenerStore.setState(({ saved }) => ({ saved: saved.filter((other) => other.name !== name) }));
}
