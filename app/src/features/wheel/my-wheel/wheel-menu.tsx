import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../data/api/api-error';
import { useIsOnline } from '../../../state/connection/connection-provider';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { MenuRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/overlays/sheet';

function RefreshRow(): ReactNode {
  const isOnline = useIsOnline();
  const { error } = useWheel();
  const syncWheel = useSyncWheel();
  const refresh = useMutation({ mutationFn: () => syncWheel() });

  function describeRefresh(): string {
    if (!isOnline) {
      return "You're offline.";
    }
    if (refresh.isIdle) {
      return 'Fetch changes from your other devices';
    }
    if (refresh.isPending) {
      return 'Refreshing…';
    }
    return error === null
      ? 'Your wheel is up to date.'
      : getErrorMessage(error);
  }

  return (
    <MenuRow
      label="Refresh"
      description={describeRefresh()}
      icon={RefreshCw}
      trailing={null}
      isDisabled={!isOnline}
      onPress={refresh.mutate}
    />
  );
}

interface WheelMenuProps {
  /** Omitted while the pile is short. */
  onHelpWithPile?: () => void;
  onClose: () => void;
}

export function WheelMenu({
  onHelpWithPile,
  onClose,
}: WheelMenuProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Sheet title="My books" onClose={onClose}>
      <View>
        {onHelpWithPile && (
          <MenuRow
            label="Help with a long pile"
            icon={Layers}
            onPress={onHelpWithPile}
          />
        )}
        <MenuRow
          label="Recently removed"
          icon={ArchiveRestore}
          onPress={() => {
            onClose();
            navigation.navigate('RecentlyRemoved');
          }}
        />
        <RefreshRow />
      </View>
    </Sheet>
  );
}
