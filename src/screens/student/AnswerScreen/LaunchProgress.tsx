import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Stack';
import { createStyles, radius, useTheme } from '../../../theme';
import type { StudentSnapshot } from '../../../utils/studentSnapshot';

const MAX_SEGMENT_COUNT = 15;

/** Decorative: how many of the session's questions the teacher has launched. */
export function LaunchProgress({ snapshot }: { snapshot: StudentSnapshot }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { questions, questionCount } = snapshot;
  if (questionCount > MAX_SEGMENT_COUNT) {
    const percent = (questions.length / questionCount) * 100;
    return <ProgressBar segments={[{ percent, color: colors.primary }]} />;
  }
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: questionCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < questions.length && styles.launched]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.waiting,
  },
  launched: { backgroundColor: colors.primary },
}));
