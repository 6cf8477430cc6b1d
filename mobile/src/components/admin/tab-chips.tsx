import { useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipRow } from '../shared/chip';

interface TabChipsProps {
  tabs: { name: string; label: string }[];
  selectedName: string;
  onSelect: (name: string) => void;
}

/** Scrolls the selected tab towards the centre, which also reveals the tabs beyond it. */
export function TabChips({ tabs, selectedName, onSelect }: TabChipsProps) {
  const row = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [centersByName, setCentersByName] = useState<Record<string, number>>({});
  const offset = Math.max(0, (centersByName[selectedName] ?? 0) - width / 2);

  useEffect(() => {
    row.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ChipRow ref={row} role="tablist">
      {tabs.map(({ name, label }) => (
        <View
          key={name}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentersByName((centers) => ({ ...centers, [name]: layout.x + layout.width / 2 }))
          }
        >
          <Chip
            role="tab"
            label={label}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
