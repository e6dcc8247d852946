import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { ExpandableRows } from '../ExpandableRows';
import { MasteryRow } from '../MasteryRow';
import { SectionCard } from '../SectionCard';

const INITIAL_ROW_COUNT = 5;

interface MasteryCardProps {
  title: string;
  classId: string;
  /** Lowest first. */
  standards: Schemas['Mastery'][];
}

/** A teacher's list of standards, each of which opens its detail. */
export function MasteryCard({ title, classId, standards }: MasteryCardProps) {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  if (standards.length === 0) {
    return null;
  }
  return (
    <SectionCard title={title} detail={t('lowestFirst')}>
      <ExpandableRows
        items={standards}
        initialCount={INITIAL_ROW_COUNT}
        getKey={mastery => mastery.standardId}
        renderItem={mastery => (
          <MasteryRow
            mastery={mastery}
            onPress={() =>
              navigation.navigate('StandardDetail', {
                classId,
                standardId: mastery.standardId,
              })
            }
          />
        )}
      />
    </SectionCard>
  );
}
