import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Language } from '../../constants/languages';
import { Chip } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  language?: Language;
}

export interface ChipGroupProps<Value> {
  options: ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  /** Scrolls in one row to the screen's edges, as list filters do, instead of wrapping. */
  isScrollable?: boolean;
  /** Fits the chips to the row's width, so that they wrap only when their labels do not fit. */
  isStretched?: boolean;
  /** Further chips after the options. */
  children?: ReactNode;
}

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  const chips = props.options.map(({ value, label, language }) => (
    <Chip
      key={value}
      label={label}
      language={language}
      isStretched={props.isStretched}
      isSelected={value === props.value}
      onPress={() => props.onChange(value)}
    />
  ));
  if (!props.isScrollable) {
    return (
      <View role="radiogroup" style={[styles.wrapping, props.isStretched && styles.stretched]}>
        {chips}
        {props.children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stretched: { columnGap: spacing.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
