import type { ReactElement } from 'react';
import { Logo } from '../../components/Logo';
import { Column } from '../../components/Stack';

/** Continues the native launch screen while the stored records load. */
export function StartingScreen(): ReactElement {
  return (
    <Column fill align="center" justify="center" accessible role="progressbar" aria-label="Opening Clearwell">
      <Logo />
    </Column>
  );
}
