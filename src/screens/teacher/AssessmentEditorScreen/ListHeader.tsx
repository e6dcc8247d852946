import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDraftState } from '../../../hooks/useDrafts';
import { spacing } from '../../../theme';
import { sumPoints } from '../../../utils/editor/requests';
import { DetailsForm } from './DetailsForm';

interface ListHeaderProps {
  assessmentId: string;
  titleRef: Ref<TextInput>;
}

export function ListHeader({ assessmentId, titleRef }: ListHeaderProps) {
  const { t } = useTranslation(['editor', 'common']);
  const draft = useDraftState().drafts[assessmentId];
  if (!draft) {
    return null;
  }
  const count = sumPoints(draft.values);
  return (
    <Column gap="md" style={styles.header}>
      <DetailsForm key={draft.loadCount} draft={draft} titleRef={titleRef} />
      <SectionHeader
        title={t('questions')}
        detail={count > 0 ? t('common:pointCount', { count }) : undefined}
      />
      {draft.values.questions.length === 0 && (
        <Text isSecondary>{t('noQuestions')}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
