import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import type { LineContent } from '../../../types/purchase';
import { formatInteger, formatYen } from '../../../utils/formatYen';
import { calculateLineTotal } from '../../../utils/totals';
import { PhotoThumbnails } from '../../photos/components/PhotoThumbnails';

interface LineListProps {
  lines: (LineContent & { photoUris?: string[] })[];
  showPhotos?: boolean;
}

function LineSummary({ line }: { line: LineContent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const pricing = `${formatInteger(line.quantity, language)} × ${formatYen(line.unitPrice, language)}`;
  return (
    <Column gap="none">
      <Text variant="bodyStrong" color="title" language="ja">
        {line.name}
      </Text>
      {line.features !== '' && (
        <Text variant="small" color="secondary" language="ja">
          {line.features}
        </Text>
      )}
      {line.serialNumber !== '' && (
        <Text variant="small" color="secondary">
          {t('completion.serialNumber', { serialNumber: line.serialNumber })}
        </Text>
      )}
      <Row>
        <Text variant="small" color="muted" style={styles.pricing}>
          {`${pricing} · ${t(`terms.condition.${line.condition}`)}`}
        </Text>
        <Amount value={calculateLineTotal(line)} />
      </Row>
    </Column>
  );
}

/** Read-only item lines with dividers between them, for use inside a `Card`. */
export function LineList({ lines, showPhotos }: LineListProps): ReactElement {
  return (
    <Column gap="md">
      {lines.map(({ photoUris = [], ...line }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <LineSummary line={line} />
          {showPhotos && photoUris.length > 0 && <PhotoThumbnails hashes={photoUris} />}
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ pricing: { flex: 1 } });
