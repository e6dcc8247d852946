import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/contexts';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SavedResetCodeSheet } from '../SavedResetCodeSheet';

/** Shown until the user has saved a reset code: no email can recover the account. */
export function ResetCodePrompt() {
  const { t } = useTranslation('account');
  const { hasSavedResetCode } = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {!hasSavedResetCode && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={KeyRound} tint="orange" size={40} />}
            title={t('savedCode.title')}
            subtitle={t('savedCode.prompt')}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListGroup>
      )}
      <SavedResetCodeSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
