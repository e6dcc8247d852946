import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { Notice } from '../../../../components/Notice';
import { Overlay } from '../../../../components/Overlay';
import { Portal } from '../../../../components/Portal';
import { Screen } from '../../../../components/Screen';
import { useSheetSlot } from '../../../../components/Sheet/SheetSlot';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { hideToast } from '../../../../store/toastStore';
import { spacing } from '../../../../theme';
import type { SessionOutline } from '../../../../utils/liveSession/types';
import { ActionBar, type ActionBarProps } from '../ActionBar';
import { QuestionPager } from '../QuestionPager';
import type { SessionAction } from '../sessionActions';
import type { QuestionView } from '../types';
import { PresentedQuestion } from './PresentedQuestion';
import { WaitingSlide } from './WaitingSlide';

/** The other actions can open a sheet or another screen. */
const SAFE_ACTION_NAMES: SessionAction['name'][] = [
  'launch',
  'launchNext',
  'launchAll',
  'close',
  'showOpen',
];

function keepSafeAction(action: SessionAction | undefined) {
  return action && SAFE_ACTION_NAMES.includes(action.name) ? action : undefined;
}

interface PresentationProps {
  outline: SessionOutline;
  view: QuestionView | undefined;
  notice: ReactElement | undefined;
  actionBarProps: ActionBarProps;
  onSelectQuestion: (questionId: string) => void;
  onExit: () => void;
}

/**
 * Safe to project: no names and no individual results. It is an opaque overlay, which
 * covers every toast, and it holds the sheet slot, so that no sheet can open over it.
 */
export function Presentation({
  outline,
  view,
  notice,
  actionBarProps,
  onSelectQuestion,
  onExit,
}: PresentationProps) {
  const { t } = useTranslation(['live', 'common']);
  const { isPresented } = useSheetSlot(true);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const primary = keepSafeAction(actionBarProps.primary);
  const secondary = keepSafeAction(actionBarProps.secondary);
  useEffect(hideToast, []);

  const exitConfirmation = (
    <>
      <Notice icon={Eye} message={t('presentation.exitWarning')} />
      <Row gap="sm" align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label={t('common:cancel')}
          onPress={() => setIsConfirmingExit(false)}
        />
        <Button
          isFlexible
          label={t('presentation.showNames')}
          onPress={onExit}
        />
      </Row>
    </>
  );
  const actionBar = (primary || secondary) && (
    <ActionBar {...actionBarProps} primary={primary} secondary={secondary} />
  );

  if (!isPresented) {
    return null;
  }
  return (
    <Portal>
      <Overlay
        label={t('presentation.open')}
        onRequestClose={() => setIsConfirmingExit(true)}
      >
        <Screen footer={isConfirmingExit ? exitConfirmation : actionBar}>
          <Row gap="sm" style={styles.header}>
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {outline.session.title}
            </Text>
            <IconButton
              icon={Eye}
              label={t('presentation.exit')}
              onPress={() => setIsConfirmingExit(true)}
            />
          </Row>
          {view && <QuestionPager view={view} onSelect={onSelectQuestion} />}
          <ScrollView focusable contentContainerStyle={styles.content}>
            {notice}
            {view?.run ? (
              <PresentedQuestion key={view.run.id} view={view} />
            ) : (
              <WaitingSlide outline={outline} />
            )}
          </ScrollView>
        </Screen>
      </Overlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
