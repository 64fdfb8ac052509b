import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../ui/controls/icon-button';
import { useAccessibilityPreferences } from '../../../ui/use-accessibility-preferences';
import { WheelGlyph } from '../../../ui/controls/wheel-glyph';

/** `search` is the list with its search field focused. */
export type ViewMode = 'wheel' | 'list' | 'search';

/** Under a screen reader the list is the default, since the canvas is silent. */
export function useViewMode(): [ViewMode, (mode: ViewMode) => void] {
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const [selectedMode, setSelectedMode] = useState<ViewMode | null>(null);
  return [
    selectedMode ?? (isScreenReaderEnabled ? 'list' : 'wheel'),
    setSelectedMode,
  ];
}

interface ViewModeButtonsProps {
  mode: ViewMode;
  onChange: (mode: ViewMode) => void;
}

export function ViewModeButtons({
  mode,
  onChange,
}: ViewModeButtonsProps): ReactNode {
  const isWheel = mode === 'wheel';
  return (
    <>
      {isWheel && (
        <IconButton
          label="Search this wheel"
          icon={Search}
          onPress={() => onChange('search')}
        />
      )}
      <IconButton
        label={isWheel ? 'Show as list' : 'Show as wheel'}
        icon={isWheel ? List : WheelGlyph}
        onPress={() => onChange(isWheel ? 'list' : 'wheel')}
      />
    </>
  );
}
