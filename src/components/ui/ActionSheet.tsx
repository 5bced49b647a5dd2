import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { BottomSheet, waitForSheetDismissal } from './BottomSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet has closed. */
  onPress: () => unknown;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** Shown while mounted. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  async function selectAction(action: SheetAction): Promise<void> {
    onClose();
    await waitForSheetDismissal();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.label}
          onPress={() => selectAction(action)}
          style={styles.row}
        >
          <IconTile name={action.icon} tone={action.isDestructive ? 'error' : 'success'} />
          <Text variant="bodyStrong" color={action.isDestructive ? 'error' : 'text'} style={styles.label}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
