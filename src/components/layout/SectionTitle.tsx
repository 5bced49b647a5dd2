import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { Text } from '../ui/Text';
import { Row } from './Stack';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="bodyStrong" color="secondary" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs }, title: { flex: 1 } });
