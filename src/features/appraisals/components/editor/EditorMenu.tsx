import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../../components/ui/ActionSheet';
import { IconButton } from '../../../../components/ui/IconButton';
import type { EditorCommand } from '../../hooks/useEditorCommands';

interface EditorMenuProps {
  title: string;
  canDecline: boolean;
  onCommand: (command: EditorCommand) => unknown;
}

export function EditorMenu({ title, canDecline, onCommand }: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const declineAction: SheetAction = {
    label: t('terms.appraisalStatus.declined'),
    icon: 'close-circle-outline',
    onPress: () => onCommand('decline'),
  };
  const deleteAction: SheetAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onCommand('delete'),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={canDecline ? [declineAction, deleteAction] : [deleteAction]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
