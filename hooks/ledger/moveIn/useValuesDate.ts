import { useState } from 'react';
import { isIsoDate, shanghaiDate, type IsoDate } from '@/core/common/dates';
import { useNow } from '@/hooks/common/useNow';
import { useMarketDate } from './useMarketDate';
import { useTranslation } from '../../common/useTranslation';

export interface ValuesDate {
  /** As typed. */
  value: string;
  latest: IsoDate;
  error: string | undefined;
  onChange: (date: string) => void;
}

/** The date that a platform's figures are of. It starts as the market's, and `date` stays so while the field is wrong. */
export function useValuesDate(suggested: IsoDate | null = null): { date: IsoDate; field: ValuesDate } {
  const { t } = useTranslation();
  const today = shanghaiDate(useNow());
  const marketDate = useMarketDate();
  const usual = suggested ?? marketDate ?? today;
  const [value = usual, onChange] = useState<string>();
  const error = !isIsoDate(value) ? t('error.notADate') : value > today ? t('error.inFuture') : undefined;
  return { date: error ? usual : value, field: { value, latest: today, error, onChange } };
}
