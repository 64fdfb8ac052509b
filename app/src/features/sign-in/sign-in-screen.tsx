import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function SignInScreen(): ReactNode {
  return <Screen title="SignIn">{null}</Screen>;
}
