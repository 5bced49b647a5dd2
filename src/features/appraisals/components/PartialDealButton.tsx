import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { Quote } from '../repository/quoteRepository';
import { PartialDealSheet } from './PartialDealSheet';

export function PartialDealButton({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawnCount = quote.lines.length - quote.activeLines.length;
  return (
    <>
      <Button
        isCompact
        variant="link"
        icon="arrow-undo-outline"
        label={
          withdrawnCount === 0
            ? t('quote.partialDeal.action')
            : t('quote.partialDeal.summary', { withdrawnCount, lineCount: quote.lines.length })
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PartialDealSheet quote={quote} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
