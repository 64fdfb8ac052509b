import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../../shell/routes';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useWheelContext } from '../../../state/wheel/wheel-provider';
import { useShowToast } from '../../../ui/overlays/toast';
import { TARGET_LABELS } from './entry-options';
import type { AddFlowProps } from './use-add-form';

type Navigation = ScreenProps<'AddBook'>['navigation'];

/** Returns an `onAdded` handler that shows the wheel, which turns to the new book. */
export function useReturnToWheel(): AddFlowProps['onAdded'] {
  const navigation = useNavigation<Navigation>();
  const { confirmedEntryIds } = useWheelContext();
  const showToast = useShowToast();

  return (_book, { state }, entryId) => {
    navigation.popTo('Tabs', { screen: 'MyWheel' });
    // With this id and key, a refusal from the server replaces the toast.
    confirmedEntryIds.add(entryId);
    showToast({
      key: entryId,
      message: TARGET_LABELS[state].result,
      action: {
        label: 'Add another',
        onPress: () => navigation.navigate('AddBook', { target: state }),
      },
    });
  };
}

/** Returns a function that puts an entry in a slot of the five, and shows the five. */
export function useReturnToFive(): (entryId: string, slot: number) => void {
  const navigation = useNavigation<Navigation>();
  const submitChange = useSubmitChange();
  const showToast = useShowToast();

  return (entryId, preferredSlot) => {
    navigation.popTo('Five');
    void submitChange(
      { type: 'addToFive', entryId, preferredSlot },
      {
        confirmation: 'Added to your five',
        onRefusal: ({ message }) =>
          showToast({
            message: `It's on your wheel. ${message}`,
            key: entryId,
          }),
      },
    );
  };
}
