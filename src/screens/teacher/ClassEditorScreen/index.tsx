import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useClass } from '../../../hooks/queries/useClasses';
import type { ScreenProps } from '../../../navigation/routes';
import { describeClass } from '../../../utils/classes';
import { ClassActions } from './ClassActions';
import { ClassMenu } from './ClassMenu';
import { ClassTabs } from './ClassTabs';

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>) {
  const query = useClass(route.params.classId);
  const schoolClass = getVisibleData(query);
  if (!schoolClass) {
    return (
      <Screen>
        <NavigationHeader />
        <ScreenScroll>
          <QueryState query={query}>{() => null}</QueryState>
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen footer={<ClassActions schoolClass={schoolClass} />}>
      <NavigationHeader
        title={schoolClass.name}
        subtitle={describeClass(schoolClass.period, schoolClass.subject)}
        action={<ClassMenu schoolClass={schoolClass} />}
      />
      <ClassTabs schoolClass={schoolClass} />
    </Screen>
  );
}
