import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api';
import { sizes, spacing } from '../../theme';
import type { Tag } from '../../utils/assessments';
import { Badge, type BadgeTone } from '../Badge';
import { Card } from '../Card';
import { FormatIcon } from '../FormatIcon';
import { Column, Row } from '../Stack';
import { TagBadges } from '../TagBadges';
import { Text } from '../Text';

const VISIBLE_TAG_COUNT = 2;

interface AssessmentCardProps {
  assessment: Pick<
    Schemas['AssessmentSummary'],
    'title' | 'format' | 'kind' | 'questionCount'
  > & {
    standards: Tag[];
  };
  /** A line under the title, such as the owner's name. */
  byline?: string;
  status?: { label: string; tone: BadgeTone };
  /** One IconButton, in the top corner. */
  action?: ReactNode;
  onPress: () => void;
}

export function AssessmentCard({
  assessment: { title, format, kind, questionCount, standards },
  byline,
  status,
  action,
  onPress,
}: AssessmentCardProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const details = [
    t(`formats.${format}`),
    t(`kinds.${kind}`),
    t('questionCount', { count: questionCount }),
  ];
  const codes = standards.slice(0, VISIBLE_TAG_COUNT).map(tag => tag.code);
  const label = [title, byline, ...details, status?.label, ...codes]
    .filter(Boolean)
    .join(', ');
  return (
    <View>
      <Card action={{ label, onPress }}>
        <Row gap="md" align="flex-start">
          <FormatIcon format={format} size={isCompact ? 36 : 48} />
          <Column isFlexible>
            <Text
              variant="heading"
              numberOfLines={3}
              style={Boolean(action) && styles.titleBesideAction}
            >
              {title}
            </Text>
            {byline ? (
              <Text variant="caption" numberOfLines={2}>
                {byline}
              </Text>
            ) : null}
            <Text variant="caption" isSecondary>
              {details.join(' · ')}
            </Text>
            {(status || standards.length > 0) && (
              <Row isWrapping style={styles.badges}>
                {status && <Badge {...status} />}
                <TagBadges tags={standards} maxCount={VISIBLE_TAG_COUNT} />
              </Row>
            )}
          </Column>
        </Row>
      </Card>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBesideAction: { marginRight: sizes.touchTarget - spacing.lg },
  badges: { gap: 6, marginTop: spacing.sm },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
