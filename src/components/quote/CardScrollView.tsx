import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** Scrolls the text of a gradient card, with a line at the edge that cuts off a longer one. */
export function CardScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > 1;
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        persistentScrollbar
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View
        style={[
          styles.edge,
          isOverflowing && { backgroundColor: colors.onGradient },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  edge: { height: 1, opacity: 0.3 },
});
