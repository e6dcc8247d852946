import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
} from 'react';
import { useRequiredContext } from '../../hooks/contexts';
import { PortalContext } from './PortalHost';

/**
 * Renders `children` in the PortalHost, where they have the host's contexts and this
 * screen's navigation. They receive new props one commit late, and a native TextInput
 * reverts to a late `value`, so a form or a field's state belongs inside the Portal.
 */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  const setLayer = useRequiredContext(PortalContext, 'PortalContext');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    setLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, id, navigation, route, setLayer]);

  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  return null;
}
