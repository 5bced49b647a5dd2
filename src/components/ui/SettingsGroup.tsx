import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../layout/Divider';
import { SectionTitle } from '../layout/SectionTitle';
import { Column } from '../layout/Stack';
import { Card } from './Card';

interface SettingsGroupProps {
  title?: string;
  /** One child per row. A divider separates adjacent rows. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
