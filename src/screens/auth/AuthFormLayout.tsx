import type { PropsWithChildren } from 'react';
import { FormColumn } from '../../components/FormColumn';
import { NavigationHeader } from '../../components/NavigationHeader';
import { OfflineNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';

export function AuthFormLayout({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  // A dense form scrolls, so the notice that explains its disabled button stays in the header.
  const { isDense } = useLayout();
  return (
    <Screen hasGradient>
      <NavigationHeader isOfflineNoticeHidden={!isDense} />
      <ScreenScroll>
        <FormColumn>
          <Text variant="display" role="heading">
            {title}
          </Text>
          {!isDense && <OfflineNotice />}
          {children}
        </FormColumn>
      </ScreenScroll>
    </Screen>
  );
}
