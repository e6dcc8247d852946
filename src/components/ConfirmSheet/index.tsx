import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { Text } from '../Text';

interface ConfirmSheetProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  icon: Icon,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { soft, text } = isDestructive
    ? colors.wrong
    : { soft: colors.accentSoft, text: colors.text };
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} isTitleHidden footer={footer}>
      <Column gap="md">
        <View style={[styles.iconCircle, { backgroundColor: soft }]}>
          <Icon size={26} color={text} />
        </View>
        <Text variant="title" role="heading" align="center">
          {sheetProps.title}
        </Text>
        <Text isSecondary align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    alignSelf: 'center',
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
