import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function FeedbackScreen(): ReactNode {
  return <Screen title="Feedback">{null}</Screen>;
}
