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
  const { gutter, isDense } = useLayout();
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isClipped = height > 0 && contentHeight - height > spacing.sm;

  return (
    <View
      style={styles.container}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, nextHeight) =>
          setContentHeight(nextHeight)
        }
        contentContainerStyle={[
          styles.content,
          isDense && styles.denseContent,
          { paddingHorizontal: gutter },
        ]}
      >
        {children}
      </ScrollView>
      {isClipped && (
        <View style={styles.more}>
          <Chip
            role="button"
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
  denseContent: { gap: spacing.sm },
  // The chip's touch target replaces part of the padding above the field.
  more: { alignItems: 'center', marginBottom: -spacing.xs },
});
