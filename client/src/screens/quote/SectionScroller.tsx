import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, ChipRow, Column, colors, SCREEN_MARGIN } from "../../ui";

const CHIP_ROW_HEIGHT = 52;

export type Section = { label: string; content: ReactNode };

type Props = { header: ReactNode; sections: Section[]; footer: ReactNode };

/** Scrolling sections under a row of chips that stays on screen and jumps to each. */
export function SectionScroller({ header, sections, footer }: Props) {
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);
  const [activeIndex, setActiveIndex] = useState(0);

  function followScroll(scrollOffset: number): void {
    const index = offsets.current.findLastIndex(
      (offset) => offset <= scrollOffset + CHIP_ROW_HEIGHT,
    );
    setActiveIndex(Math.max(index, 0));
  }

  return (
    <ScrollView
      ref={scrollView}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
    >
      <Column gap={8} style={styles.header}>
        {header}
      </Column>
      <View style={styles.chips}>
        <ChipRow>
          {sections.map(({ label }, index) => (
            <Chip
              key={label}
              label={label}
              isSelected={index === activeIndex}
              onPress={() => scrollView.current?.scrollTo({ y: offsets.current[index] })}
            />
          ))}
        </ChipRow>
      </View>
      {sections.map(({ label, content }, index) => (
        <Column
          key={label}
          gap={8}
          style={styles.section}
          onLayout={({ nativeEvent }) => {
            offsets.current[index] = nativeEvent.layout.y - CHIP_ROW_HEIGHT;
          }}
        >
          {content}
        </Column>
      ))}
      <Column gap={8} style={styles.section}>
        {footer}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  chips: { minHeight: CHIP_ROW_HEIGHT, justifyContent: "center", backgroundColor: colors.page },
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
