import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { OfflineNotice } from '../Notice';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface NavigationHeaderProps {
  title?: string;
  subtitle?: string;
  backIcon?: LucideIcon;
  /** Usually one IconButton. */
  action?: ReactNode;
  /** For a screen that reports being offline in its own words. */
  isOfflineNoticeHidden?: boolean;
}

/** The fixed header of a pushed screen. It goes directly inside Screen, above the body. */
export function NavigationHeader({
  title,
  subtitle,
  backIcon = ChevronLeft,
  action,
  isOfflineNoticeHidden = false,
}: NavigationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter } = useLayout();
  return (
    <Column gap="sm" style={[styles.header, { paddingHorizontal: gutter }]}>
      <Row gap="sm">
        <IconButton
          icon={backIcon}
          label={t('back')}
          onPress={navigation.goBack}
        />
        <Column isFlexible>
          {title ? (
            <Text
              variant="heading"
              role="heading"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              isSecondary
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <View style={styles.action}>{action}</View>
      </Row>
      {!isOfflineNoticeHidden && <OfflineNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  action: { minWidth: sizes.touchTarget },
});
