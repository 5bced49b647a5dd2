import type { ImageSourcePropType } from 'react-native';
import ageAndEras from '../../../../content/feed/images/age-and-eras.png';
import goodsCategories from '../../../../content/feed/images/goods-categories.png';
import identityChecks from '../../../../content/feed/images/identity-checks.png';
import invoiceException from '../../../../content/feed/images/invoice-exception.png';
import ledgerKeeping from '../../../../content/feed/images/ledger-keeping.png';
import preciousMetals from '../../../../content/feed/images/precious-metals.png';
import sources from '../../../../content/feed/items.json';
import type { FeedKind } from '../../../constants/enums';
import type { Language } from '../../../constants/languages';
import type { FeedContent } from './feedItem';

/** Keyed by the URL at which the server offers the same image. */
export const BUNDLED_IMAGES: Record<string, ImageSourcePropType> = {
  '/feed/images/age-and-eras.png': ageAndEras,
  '/feed/images/goods-categories.png': goodsCategories,
  '/feed/images/identity-checks.png': identityChecks,
  '/feed/images/invoice-exception.png': invoiceException,
  '/feed/images/ledger-keeping.png': ledgerKeeping,
  '/feed/images/precious-metals.png': preciousMetals,
};

export function listBundledContent(language: Language): FeedContent[] {
  return sources.map(({ id, kind, imageName, publishedAt, translations }) => ({
    id,
    kind: kind as FeedKind,
    title: translations[language].title,
    body: translations[language].blocks.join('\n\n'),
    imageUrl: imageName && `/feed/images/${imageName}`,
    publishedAt,
  }));
}
