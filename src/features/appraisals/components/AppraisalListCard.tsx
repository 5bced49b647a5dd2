import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { IconButton } from '../../../components/ui/IconButton';
import { RecordCard } from '../../../components/ui/RecordCard';
import type { Tone } from '../../../config/theme';
import { CATEGORY_ICONS } from '../../../constants/categoryIcons';
import { countItems } from '../../../utils/totals';
import type { AppraisalListRow } from '../repository/appraisalListRepository';
import { isQuoteExpired } from '../rules/appraisalStatus';

const STATUS_TONES = { draft: 'neutral', quoted: 'info', declined: 'error' } as const;

interface AppraisalListCardProps {
  row: AppraisalListRow;
  today: string;
  /** Shows a delete button beside a deletable row. */
  isEditing: boolean;
  onOpen: () => unknown;
  onDelete: () => unknown;
}

function getStatusBadge(row: AppraisalListRow, today: string, t: TFunction): { label: string; tone: Tone } {
  if (row.status === 'converted') {
    return row.transactionStatus
      ? { label: t(`terms.transactionStatus.${row.transactionStatus}`), tone: 'success' }
      : { label: t('appraisals.otherDevice'), tone: 'neutral' };
  }
  if (row.status === 'quoted' && isQuoteExpired(row.quoteValidUntil, today)) {
    return { label: t('appraisals.expired'), tone: 'warning' };
  }
  return { label: t(`terms.appraisalStatus.${row.status}`), tone: STATUS_TONES[row.status] };
}

function describeLines(lines: AppraisalListRow['activeLines'], t: TFunction): string {
  const itemCount = t('common.itemCount', { count: countItems(lines) });
  const name = lines[0]?.name;
  if (!name) return itemCount;
  return `${itemCount} · ${lines.length > 1 ? t('appraisals.moreItems', { name }) : name}`;
}

export function AppraisalListCard({
  row,
  today,
  isEditing,
  onOpen,
  onDelete,
}: AppraisalListCardProps): ReactElement {
  const { t } = useTranslation();
  const [firstLine] = row.activeLines;
  const isDeletable = row.status !== 'converted';
  return (
    <Row gap="xs">
      <Column isFlexible>
        <RecordCard
          icon={firstLine ? CATEGORY_ICONS[firstLine.category] : 'pricetag-outline'}
          title={row.customerName || t('appraisals.noCustomer')}
          titleLanguage={row.customerLanguage ?? undefined}
          details={[describeLines(row.activeLines, t), row.number]}
          trailing={
            <>
              <Amount value={row.total} />
              <Badge {...getStatusBadge(row, today, t)} />
            </>
          }
          onPress={onOpen}
          secondaryAction={isDeletable ? { label: t('common.delete'), onActivate: onDelete } : undefined}
        />
      </Column>
      {isEditing && isDeletable && (
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('appraisals.delete.label', { number: row.number })}
          onPress={onDelete}
        />
      )}
    </Row>
  );
}
