import type { PropsWithChildren } from 'react';
import { NavigationHeader } from '../../components/NavigationHeader';
import { OfflineNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Text } from '../../components/Text';

export function AuthFormLayout({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Screen hasGradient>
      <NavigationHeader isOfflineNoticeHidden />
      <ScreenScroll gap="lg">
        <Text variant="display" role="heading">
          {title}
        </Text>
        <OfflineNotice />
        {children}
      </ScreenScroll>
    </Screen>
  );
}
