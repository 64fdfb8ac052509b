import { StackActions, useNavigation } from '@react-navigation/native';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';

export function InvalidInvite(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        icon={TicketX}
        title="This invite doesn't work"
        message="It may have been mistyped or reset. Check the code, or ask your friend for a new one."
      >
        <Button
          label="Try another code"
          onPress={() => navigation.dispatch(StackActions.popTo('ScanInvite'))}
        />
      </EmptyState>
    </Screen>
  );
}
