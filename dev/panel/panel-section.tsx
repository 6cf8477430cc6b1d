import { Notice } from '@liftgate/mobile/src/components/shared/notice';
import { SectionHeading } from '@liftgate/mobile/src/components/shared/section-heading';
import { Stack } from '@liftgate/mobile/src/components/shared/stack';
import type { ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  error: { message: string } | null;
  children: ReactNode;
}

export function PanelSection({ title, error, children }: PanelSectionProps) {
  return (
    <Stack gap="sm">
      <SectionHeading title={title} />
      {children}
      {error && <Notice tone="error" message={error.message} />}
    </Stack>
  );
}
