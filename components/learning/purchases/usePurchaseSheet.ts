import { useState } from 'react';
import type { PurchaseState } from '@/core/learning/purchase';

export interface PurchaseSheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The screen holds this, because its Buy button unmounts while a newly signed-in user's purchase is looked up. */
export function usePurchaseSheet(purchase: PurchaseState | null | undefined): PurchaseSheetState {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && (purchase === 'active' || purchase === 'pending')) setIsOpen(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
