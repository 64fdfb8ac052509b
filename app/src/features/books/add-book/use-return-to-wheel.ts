import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../../shell/routes';
import { useShowToast } from '../../../ui/overlays/toast';
import { TARGET_LABELS } from './entry-options';
import type { AddFlowProps } from './use-add-form';

/** Returns an `onAdded` handler that shows the wheel, which turns to the new book. */
export function useReturnToWheel(): AddFlowProps['onAdded'] {
  const navigation = useNavigation<ScreenProps<'AddBook'>['navigation']>();
  const showToast = useShowToast();

  return (_book, { state }) => {
    navigation.popTo('Tabs', { screen: 'MyWheel' });
    showToast({
      message: TARGET_LABELS[state].result,
      action: {
        label: 'Add another',
        onPress: () => navigation.navigate('AddBook', { target: state }),
      },
    });
  };
}
