import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { TotalRow } from '../../../components/ui/TotalRow';
import type { ItemLine } from '../../../types/records';
import { calculateTotal, countItems } from '../../../utils/totals';
import { LineList } from '../../purchase/components/LineList';

/** The quote's total, which opens its lines. */
export function ApplicantQuote({ lines }: { lines: ItemLine[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{t('applicant.quote')}</Text>
            <Text variant="caption" color="muted">
              {t('common.itemCount', { count: countItems(lines) })}
            </Text>
          </Column>
          <Amount value={calculateTotal(lines)} />
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Card>
      {isOpen && (
        <BottomSheet title={t('applicant.quote')} onClose={() => setIsOpen(false)}>
          <LineList lines={lines} />
          <TotalRow lines={lines} />
        </BottomSheet>
      )}
    </>
  );
}
