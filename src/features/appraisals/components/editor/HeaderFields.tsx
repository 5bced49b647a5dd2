import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/forms/TextField';
import { Column, Row } from '../../../../components/layout/Stack';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { IconButton } from '../../../../components/ui/IconButton';
import { IconTile } from '../../../../components/ui/IconTile';
import { Text } from '../../../../components/ui/Text';
import { CustomerPickerSheet } from '../../../customers/components/CustomerPickerSheet';
import { useAttachedCustomer } from '../../hooks/useAttachedCustomer';
import { useEditorActions, useEditorState } from '../../hooks/useEditor';
import { useEditorInput } from '../../hooks/useEditorInput';

/** The fields of the appraisal itself: its customer and the staff note. */
export function HeaderFields(): ReactElement {
  const { t } = useTranslation();
  const { setCustomer } = useEditorActions();
  const customer = useAttachedCustomer();
  const header = useEditorState((state) => state.header);
  const note = useEditorInput(header, 'note');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCustomer(customerId: string): void {
    setCustomer(customerId);
    setIsPickerOpen(false);
  }

  return (
    <Card>
      {customer ? (
        <Row gap="md">
          <IconTile name="person-outline" />
          <Column isFlexible>
            <Text variant="bodyStrong" language="ja">
              {customer.name}
            </Text>
          </Column>
          <IconButton
            icon="close"
            color="muted"
            label={t('editor.detachCustomer')}
            onPress={() => setCustomer(null)}
          />
        </Row>
      ) : (
        <Button
          label={t('editor.attachCustomer')}
          icon="person-add-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <TextField {...note} label={t('editor.note')} hint={t('editor.noteHint')} multiline />
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={selectCustomer} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
