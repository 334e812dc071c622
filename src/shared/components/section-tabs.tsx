import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, space, useColors } from '../design';
import { AppText } from './app-text';
import { Tappable } from './tappable';

type SectionTabsProps<Section> = {
  sections: readonly Section[];
  nameOf: (section: Section) => string;
  value: Section;
  onChange: (section: Section) => void;
};

/** Underlined tabs that switch what the rest of a page shows. */
export function SectionTabs<Section extends string>({
  sections,
  nameOf,
  value,
  onChange,
}: SectionTabsProps<Section>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={{ flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border }}
    >
      {sections.map((section) => (
        <Tappable
          key={section}
          role="tab"
          label={nameOf(section)}
          aria-selected={section === value}
          onPress={() => onChange(section)}
          style={{
            flex: 1,
            minHeight: sizes.touch + space.xs,
            justifyContent: 'center',
            borderBottomWidth: 2,
            borderBottomColor: section === value ? colors.accent : 'transparent',
          }}
        >
          <AppText variant="label" align="center" color={section === value ? 'text' : 'secondary'}>
            {nameOf(section)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
