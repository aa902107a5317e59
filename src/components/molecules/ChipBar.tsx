import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Layout';
import type { ChoiceProps } from './choices';

/** A row of chips that scrolls to the edges of the screen, through the gutter. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function ChipBar<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <ChipScroller>
      <Row role="tablist">
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role="tab"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
