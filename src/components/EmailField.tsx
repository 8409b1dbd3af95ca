import type { ComponentProps, ReactElement } from 'react';
import { TextField } from './TextField';

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  return (
    <TextField
      label="Email"
      placeholder="name@company.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  );
}
