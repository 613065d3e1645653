import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { UiText } from '../UiText';

interface SettingsCardProps {
  title: string;
  children: ReactNode;
}

export function SettingsCard({ title, children }: SettingsCardProps): ReactElement {
  return (
    <Card>
      <UiText role="heading" variant="button">
        {title}
      </UiText>
      {children}
    </Card>
  );
}
