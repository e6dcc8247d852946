import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ClassFormSheet } from '../ClassFormSheet';
import { Column } from '../Stack';
import { Text } from '../Text';

/** Stays mounted once a class exists, so that its sheet can finish closing. */
export function AddClassPrompt({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation(['live', 'classes']);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {isVisible && (
        <Column gap="sm">
          <Text isSecondary>{t('start.noClasses')}</Text>
          <Button
            icon={Plus}
            label={t('classes:addClass')}
            onPress={() => setIsAdding(true)}
          />
        </Column>
      )}
      <ClassFormSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
