import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { Column } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { TotalRow } from '../../../components/ui/TotalRow';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import type { ItemLine } from '../../../types/records';
import { calculateLineTotal } from '../../../utils/totals';
import { updateLine } from '../repository/lineRepository';
import type { Quote } from '../repository/quoteRepository';

function WithdrawalCheckbox({ line, onToggle }: { line: ItemLine; onToggle: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const name = line.name || t(`terms.category.${line.category}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={line.withdrawn}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={line.withdrawn ? 'checkbox' : 'square-outline'}
        size={24}
        color={line.withdrawn ? 'link' : 'inputBorder'}
      />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color={line.withdrawn ? 'muted' : 'title'} language="ja" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {line.withdrawn
            ? t('quote.partialDeal.withdrawn')
            : t('common.itemCount', { count: line.quantity })}
        </Text>
      </Column>
      <Amount value={calculateLineTotal(line)} isVoided={line.withdrawn} />
    </Touchable>
  );
}

/** Shown while mounted. Each toggle is saved at once, and a refusal appears beneath its line. */
export function PartialDealSheet({ quote, onClose }: { quote: Quote; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const saveLine = useDatabaseWrite(updateLine);
  const [toggledLineId, setToggledLineId] = useState<string | null>(null);
  const toggle = useAction(({ id, appraisalId, withdrawn }: ItemLine) => {
    setToggledLineId(id);
    return saveLine(appraisalId, id, { withdrawn: !withdrawn });
  }, 'inline');

  return (
    <BottomSheet title={t('quote.partialDeal.title')} onClose={onClose}>
      <Text variant="small" color="secondary">
        {t('quote.partialDeal.explanation')}
      </Text>
      <Column>
        {quote.lines.map((line) => (
          <Fragment key={line.id}>
            <WithdrawalCheckbox line={line} onToggle={() => toggle.run(line)} />
            {line.id === toggledLineId && toggle.errorMessage && (
              <Banner tone="error" message={toggle.errorMessage} />
            )}
            <Divider />
          </Fragment>
        ))}
      </Column>
      <TotalRow lines={quote.activeLines} testID="partial-deal-total" />
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
