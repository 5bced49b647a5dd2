import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../../components/ui/ActionSheet';
import { MenuButton } from '../../../../components/ui/MenuButton';
import type { EditorCommand } from '../../hooks/useEditorCommands';

interface EditorMenuProps {
  title: string;
  canDecline: boolean;
  onCommand: (command: EditorCommand) => unknown;
}

export function EditorMenu({ title, canDecline, onCommand }: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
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
  return <MenuButton title={title} actions={canDecline ? [declineAction, deleteAction] : [deleteAction]} />;
}
