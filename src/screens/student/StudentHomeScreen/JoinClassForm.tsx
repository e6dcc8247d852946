import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import {
  useJoinClass,
  type StudentClass,
} from '../../../hooks/queries/useClasses';
import { useLayout } from '../../../hooks/useLayout';
import { getErrorText } from '../../../i18n/errorText';
import { hasErrorCode, limits } from '../../../services/api';
import { useIsOnline } from '../../../store/connectionStore';

interface JoinClassFormProps {
  onJoined: (studentClass: StudentClass) => void;
}

export function JoinClassForm({ onJoined }: JoinClassFormProps) {
  const { t } = useTranslation('studentHome');
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  const joinClass = useJoinClass();
  const [joinCode, setJoinCode] = useState('');
  const [isCodeMissing, setIsCodeMissing] = useState(false);
  const codeLength = { length: limits.joinCodeLength };

  function handleChange(text: string) {
    setJoinCode(text);
    setIsCodeMissing(false);
    if (joinClass.isError) {
      joinClass.reset();
    }
  }

  function handleSubmit() {
    if (joinCode.trim() === '') {
      setIsCodeMissing(true);
    } else if (isOnline && !joinClass.isPending) {
      joinClass.mutate(joinCode, {
        onSuccess: studentClass => {
          setJoinCode('');
          Keyboard.dismiss();
          onJoined(studentClass);
        },
      });
    }
  }

  function getError() {
    if (isCodeMissing || hasErrorCode(joinClass.error, 'invalidInput')) {
      return t('join.invalidCode', codeLength);
    }
    return joinClass.error ? getErrorText(joinClass.error) : undefined;
  }

  const field = (
    <TextField
      label={t('join.label')}
      isLabelHidden
      icon={KeyRound}
      placeholder={t('join.placeholder', codeLength)}
      value={joinCode}
      error={getError()}
      onChangeText={handleChange}
      onSubmitEditing={handleSubmit}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="join"
    />
  );
  const button = (
    <Button
      label={t('join.submit')}
      isLoading={joinClass.isPending}
      isDisabled={!isOnline}
      onPress={handleSubmit}
    />
  );
  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {t('join.label')}
      </Text>
      {isCompact ? (
        <>
          {field}
          {button}
        </>
      ) : (
        <Row gap="sm" align="flex-start">
          <Column isFlexible>{field}</Column>
          {button}
        </Row>
      )}
    </Column>
  );
}
