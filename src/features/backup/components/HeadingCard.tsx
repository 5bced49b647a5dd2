import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../../components/layout/Stack';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';

interface HeadingCardProps {
  icon: IconName;
  title: string;
  message?: string;
  children: ReactNode;
}

export function HeadingCard({ icon, title, message, children }: HeadingCardProps): ReactElement {
  return (
    <Card>
      <Column align="center" gap="sm">
        <IconTile name={icon} size={56} />
        <Text role="heading" variant="header" color="title" align="center">
          {title}
        </Text>
        {message && (
          <Text variant="small" color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
