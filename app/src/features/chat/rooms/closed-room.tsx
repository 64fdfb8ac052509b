import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';

/** Shown to a member who follows a link to the room of a book that they lack. */
export function ClosedRoom({ refusal }: { refusal: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Room">
      <EmptyState
        icon={Armchair}
        title="Add the book to join in"
        message={refusal}
      >
        <Button
          label="Add a book"
          onPress={() => navigation.navigate('AddBook', { target: 'reading' })}
        />
      </EmptyState>
    </Screen>
  );
}
