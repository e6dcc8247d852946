import Users from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { CodeText } from '../../../components/CodeText';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useClass } from '../../../hooks/queries/useClasses';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLayout } from '../../../hooks/useLayout';
import type { ScreenProps } from '../../../navigation/routes';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

const STEPS = ['open', 'signIn', 'enterCode'] as const;
/** The share of the window's height that the code may fill. */
const CODE_HEIGHT_RATIO = 0.25;

/** The join code for the classroom's board. It shows a count and no names. */
export function ClassCodeScreen({ route }: ScreenProps<'ClassCode'>) {
  const { t } = useTranslation('classes');
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { isWide } = useLayout();
  const textVariant = isWide ? 'title' : 'heading';
  const query = useClass(route.params.classId);
  useKeepAwake();
  return (
    <Screen hasGradient>
      <NavigationHeader backIcon={X} />
      <ScreenScroll>
        <QueryState query={query}>
          {({ name, joinCode, studentCount }) => (
            <Column
              gap="xl"
              align="center"
              justify="center"
              style={styles.content}
            >
              <Text variant="display" role="heading" align="center">
                {t('board.title', { name })}
              </Text>
              {/* As wide as the window, beyond the capped content column. */}
              <View style={{ width }}>
                <CodeText
                  code={joinCode}
                  isTwoLines={!isWide}
                  maxFontSize={(height * CODE_HEIGHT_RATIO) / (isWide ? 1 : 2)}
                />
              </View>
              <Row gap="sm" aria-live="polite" style={styles.count}>
                <Users size={22} color={colors.accent} />
                <Text
                  variant={textVariant}
                  color={colors.onHero}
                  style={styles.text}
                >
                  {studentCount === 0
                    ? t('board.waiting')
                    : t('board.joinedCount', { count: studentCount })}
                </Text>
              </Row>
              <Card style={styles.steps}>
                {STEPS.map((step, index) => (
                  <Row key={step} gap="md">
                    <View style={styles.stepNumber}>
                      <Text
                        variant="bodyStrong"
                        color={colors.onAccent}
                        maxFontSizeMultiplier={1.3}
                      >
                        {index + 1}
                      </Text>
                    </View>
                    <Text variant={textVariant} style={styles.text}>
                      {t(`board.steps.${step}`)}
                    </Text>
                  </Row>
                ))}
              </Card>
            </Column>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingBottom: spacing.xxl },
  count: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.hero,
  },
  text: { flexShrink: 1 },
  steps: { width: '100%', maxWidth: 520 },
  stepNumber: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
