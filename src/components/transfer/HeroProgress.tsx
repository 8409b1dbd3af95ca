import type { ReactElement } from 'react';
import { ProgressBar } from '../ProgressBar';
import { Column } from '../Stack';

export function HeroProgress({ label, progress }: { label: string; progress: number }): ReactElement {
  return (
    <Column fill>
      <ProgressBar isOnHero label={label} progress={progress} />
    </Column>
  );
}
