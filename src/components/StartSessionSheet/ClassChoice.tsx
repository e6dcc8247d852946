import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Class } from '../../hooks/queries/useClasses';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import type { QueryStatus } from '../QueryState';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { InlineQueryState } from './InlineQueryState';

interface ClassChoiceProps {
  query: QueryStatus<Class[]>;
  classId: string | undefined;
  isFixed: boolean;
  onChange: (classId: string) => void;
}

export function ClassChoice({
  query,
  classId,
  isFixed,
  onChange,
}: ClassChoiceProps) {
  const { t } = useTranslation(['live', 'common']);

  function renderClasses(classes: Class[]) {
    const selectedClass = classes.find(({ id }) => id === classId);
    if (classes.length === 0) {
      return null;
    }
    if (selectedClass && (isFixed || classes.length === 1)) {
      const count = selectedClass.studentCount;
      return (
        <Text isSecondary style={styles.subtitle}>
          {selectedClass.name} · {t('common:studentCount', { count })}
        </Text>
      );
    }
    // Two classes can share a name, as two periods of one course do.
    const getLabel = ({ id, name, period }: Class) =>
      period && classes.some(other => other.id !== id && other.name === name)
        ? `${name} · ${period}`
        : name;
    return (
      <Column gap="xs">
        <Text variant="label">{t('start.chooseClass')}</Text>
        <Row
          isWrapping
          role="radiogroup"
          aria-label={t('start.chooseClass')}
          style={styles.chips}
        >
          {classes.map(item => (
            <Chip
              key={item.id}
              label={getLabel(item)}
              isSelected={item.id === classId}
              onPress={() => onChange(item.id)}
            />
          ))}
        </Row>
      </Column>
    );
  }

  return (
    <InlineQueryState query={query} height={21}>
      {renderClasses}
    </InlineQueryState>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.xs },
  chips: { columnGap: 6 },
});
