import Check from 'lucide-react-native/icons/check';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateFlag, type Flag } from '../../hooks/queries/useFlags';
import { useLayout } from '../../hooks/useLayout';
import { formatDate } from '../../i18n/format';
import { sizes, spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { FlagSheet } from '../FlagSheet';
import { ErrorNotice } from '../Notice';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FlagRowProps {
  flag: Flag;
  /** For a list of one student's flags. */
  isNameHidden?: boolean;
}

/** A flag whose note opens for editing, with Resolve or Reopen. */
export function FlagRow({ flag, isNameHidden = false }: FlagRowProps) {
  const { t } = useTranslation('flags');
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const updateFlag = useUpdateFlag();
  const [isEditing, setIsEditing] = useState(false);
  const { id, classId, studentId, studentName, resolved } = flag;
  const note = flag.note || t('noNote');
  const actionLabel = t(resolved ? 'reopen' : 'resolve');
  const Icon = resolved ? Check : FlagIcon;
  const Layout = isCompact ? Column : Row;
  return (
    <Column gap="sm" style={styles.row}>
      <Layout gap="sm">
        <Touchable
          label={t('editNoteFor', { name: studentName, note })}
          onPress={() => setIsEditing(true)}
          style={[styles.note, !isCompact && styles.flexible]}
        >
          <Icon
            size={19}
            color={resolved ? colors.textSecondary : colors.warning.text}
          />
          <Column isFlexible>
            {!isNameHidden && <Text variant="bodyStrong">{studentName}</Text>}
            <Text isSecondary={resolved || flag.note === ''}>{note}</Text>
            <Text variant="caption" isSecondary>
              {formatDate(flag.createdAt)}
            </Text>
          </Column>
        </Touchable>
        <Button
          size="small"
          variant="secondary"
          label={actionLabel}
          spokenLabel={`${actionLabel}, ${studentName}, ${note}`}
          isLoading={updateFlag.isPending}
          onPress={() => updateFlag.mutate({ id, resolved: !resolved })}
        />
      </Layout>
      <ErrorNotice error={updateFlag.error} />
      <FlagSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        classId={classId}
        studentId={studentId}
        studentName={studentName}
        flag={flag}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  flexible: { flex: 1 },
});
