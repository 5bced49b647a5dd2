import type { Executor } from '../../../db/database';
import type { Shop } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import { getShop } from '../../settings/repository/shopRepository';
import { getAppraisalDetail, type AppraisalDetail } from './appraisalRepository';

export interface Quote extends AppraisalDetail {
  shop: Shop;
  validUntil: string;
}

export async function getQuote(db: Executor, appraisalId: string): Promise<Quote> {
  const detail = await getAppraisalDetail(db, appraisalId);
  const validUntil = detail.appraisal.quoteValidUntil;
  if (validUntil === null)
    throw new AppError(`Appraisal ${appraisalId} has no quoteValidUntil`, 'errors.statusChanged');
  return { ...detail, validUntil, shop: await getShop(db) };
}
