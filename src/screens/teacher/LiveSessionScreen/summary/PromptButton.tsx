import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { sizes } from '../../../../theme';
import type { SessionQuestion } from '../../../../utils/liveSession/types';
import { QuestionSheet } from '../sheets/QuestionSheet';

interface PromptButtonProps extends Pick<
  TextProps,
  'variant' | 'maxFontSizeMultiplier'
> {
  question: SessionQuestion;
}

/** The first two lines of the prompt; a tap opens the whole question. */
export function PromptButton({ question, ...textProps }: PromptButtonProps) {
  const { t } = useTranslation('common');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const prompt = question.prompt || t('quickQuestion');
  return (
    <>
      <Touchable
        label={prompt}
        style={styles.prompt}
        onPress={() => setIsSheetVisible(true)}
      >
        <Text {...textProps} numberOfLines={2}>
          {prompt}
        </Text>
      </Touchable>
      <QuestionSheet
        question={question}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines for every prompt, so that the tiles stay put from question to question.
  prompt: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
