import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';

/** The share of the visible height that one tap scrolls by. */
const PAGE_RATIO = 0.6;

/** Takes only the height that it needs, and says so when the keypad hides the rest of the prompt. */
export function PromptScroll({ children }: PropsWithChildren) {
  const { t } = useTranslation('answer');
  const { gutter } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hiddenHeight = contentHeight - viewportHeight - offset;

  function scrollDown() {
    scrollRef.current?.scrollTo({ y: offset + viewportHeight * PAGE_RATIO });
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => setOffset(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {children}
      </ScrollView>
      {viewportHeight > 0 && hiddenHeight > spacing.sm && (
        <View style={[styles.more, { right: gutter }]}>
          <Chip
            role="button"
            isSelected
            label={t('readMore')}
            trailingIcon={ChevronDown}
            onPress={scrollDown}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  content: { gap: spacing.lg, paddingVertical: spacing.xs },
  more: { position: 'absolute', bottom: -spacing.xs },
});
