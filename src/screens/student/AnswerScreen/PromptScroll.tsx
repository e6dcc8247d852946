import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';

interface PromptScrollProps extends PropsWithChildren {
  onReadMore: () => void;
}

/** Takes only the height that it needs, and offers "Read more" when the keypad leaves it less. */
export function PromptScroll({ onReadMore, children }: PromptScrollProps) {
  const { t } = useTranslation('answer');
  const { gutter } = useLayout();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hiddenHeight = contentHeight - viewportHeight - offset;

  return (
    <View style={styles.container}>
      <ScrollView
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
            onPress={onReadMore}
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
