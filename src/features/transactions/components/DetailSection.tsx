import type { ReactElement, ReactNode } from 'react';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Card } from '../../../components/ui/Card';

export function DetailSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      <Card>{children}</Card>
    </>
  );
}
