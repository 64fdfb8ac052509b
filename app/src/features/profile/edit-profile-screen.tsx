import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function EditProfileScreen(): ReactNode {
  return <Screen title="EditProfile">{null}</Screen>;
}
