import { DAY_MS } from '@/core/common/dates';
import { bindQuery } from '@/core/common/documents/queryShape';
import { coursePath, type Course } from '@/core/learning/course';
import { learningQueries } from '@/core/learning/queries';
import { callError } from '../common/calls';
import type { Server } from '../common/server';
import { getFirstDoc } from './transactionReads';

/** A payment that waits for a parent's approval can arrive this much later. */
const MAX_CHECKOUT_MS = DAY_MS;

export function isBeingBought({ lastCheckoutAtMs = 0 }: Course<unknown>, nowMs: number): boolean {
  return nowMs - lastCheckoutAtMs < MAX_CHECKOUT_MS;
}

/** Rejects a product that is no longer on sale. Otherwise its course cannot be deleted while the payment may arrive. */
export function beginCheckout({ db, clock }: Pick<Server, 'db' | 'clock'>, productId: string): Promise<null> {
  return db.runTransaction(async (transaction) => {
    const selling = bindQuery(learningQueries.coursesSelling, { productId });
    const course = await getFirstDoc<Course<unknown>>({ db, transaction }, selling);
    if (!course?.isPublished || !course.isPaid) throw callError('notOnSale', 'This course is no longer on sale.');
    transaction.update(db.doc(coursePath(course.id)), { lastCheckoutAtMs: clock() });
    return null;
  });
}
