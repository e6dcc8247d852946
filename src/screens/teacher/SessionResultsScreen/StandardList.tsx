import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MasteryRow } from '../../../components/MasteryRow';
import type { Schemas } from '../../../services/api';

export function StandardList({
  results: { session, standards },
}: {
  results: Schemas['SessionResults'];
}) {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  return (
    <ListGroup>
      {standards.length > 0 ? (
        <ExpandableRows
          items={standards}
          getKey={mastery => mastery.standardId}
          renderItem={mastery => (
            <MasteryRow
              hasPoints
              mastery={mastery}
              onPress={() =>
                navigation.navigate('StandardDetail', {
                  classId: session.classId,
                  standardId: mastery.standardId,
                })
              }
            />
          )}
        />
      ) : (
        <ListRow
          title={t('results.noStandards')}
          subtitle={t('results.noStandardsHint')}
        />
      )}
    </ListGroup>
  );
}
