import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { useLayout } from '../../../hooks/useLayout';
import { useIsOnline } from '../../../store/connectionStore';
import type { SessionAction, SessionActions } from './sessionActions';
import { usePaneLayout } from './usePaneLayout';

export interface ActionBarProps extends Partial<SessionActions> {
  isBusy: boolean;
  error: unknown;
  onAction: (action: SessionAction) => void;
}

const VARIANTS = ['secondary', 'primary'] as const;

const ICONS: Partial<Record<SessionAction['name'], Partial<ButtonProps>>> = {
  launch: { icon: Play },
  launchAll: { icon: Play },
  launchNext: { trailingIcon: ArrowRight },
  repeat: { icon: Repeat },
  askAdHoc: { icon: Zap },
  showResults: { trailingIcon: ArrowRight },
};

export function ActionBar({
  isBusy,
  error,
  onAction,
  ...actions
}: ActionBarProps) {
  const { t } = useTranslation('live');
  const { isCompact } = useLayout();
  const { isDense } = usePaneLayout();
  const isOnline = useIsOnline();
  const [pressedVariant, setPressedVariant] = useState('primary');
  return (
    <>
      <ErrorNotice error={error} />
      <Row gap="sm" align="stretch">
        {VARIANTS.map(variant => {
          const action = actions[variant];
          const isLoading = isBusy && variant === pressedVariant;
          return (
            action && (
              <Button
                key={variant}
                {...(isCompact ? {} : ICONS[action.name])}
                isFlexible
                size={isDense ? 'small' : 'large'}
                variant={variant}
                label={t(`actions.${action.name}`)}
                isLoading={isLoading}
                isDisabled={!isOnline || (isBusy && !isLoading)}
                onPress={() => {
                  setPressedVariant(variant);
                  onAction(action);
                }}
              />
            )
          );
        })}
      </Row>
    </>
  );
}
