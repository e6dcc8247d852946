import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import type { Schemas } from '../../../services/api';

interface AnswerFrameProps extends PropsWithChildren {
  session?: Pick<Schemas['StudentSession'], 'title' | 'className'>;
  action?: ReactNode;
  footer: ReactNode;
}

export function AnswerFrame({
  session,
  action,
  footer,
  children,
}: AnswerFrameProps) {
  return (
    <Screen footer={footer}>
      <NavigationHeader
        title={session?.title}
        subtitle={session?.className}
        backIcon={X}
        action={action}
        isOfflineNoticeHidden
      />
      {children}
    </Screen>
  );
}
