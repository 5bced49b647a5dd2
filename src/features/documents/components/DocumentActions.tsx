import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useDocumentOutput } from '../hooks/useDocumentOutput';
import type { PrintableDocument } from '../rules/renderDocument';

interface DocumentActionsProps {
  document: PrintableDocument;
  isDisabled?: boolean;
}

/** Share and Print, below the cause of the last failure. */
export function DocumentActions({ document, isDisabled }: DocumentActionsProps): ReactElement {
  const { t } = useTranslation();
  const { share, print, runningMethod, failure } = useDocumentOutput(document);
  const buttonProps = { variant: 'secondary', isCompact: true, isDisabled, style: styles.button } as const;
  return (
    <Column>
      {failure && (
        <Banner
          tone="error"
          title={failure.title}
          message={failure.message}
          action={{ label: t('common.retry'), onPress: failure.retry }}
        />
      )}
      <Row align="stretch">
        <Button
          {...buttonProps}
          label={t('common.share')}
          icon="share-outline"
          isLoading={runningMethod === 'share'}
          onPress={share}
        />
        <Button
          {...buttonProps}
          label={t('common.print')}
          icon="print-outline"
          isLoading={runningMethod === 'print'}
          onPress={print}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
