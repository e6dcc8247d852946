import {
  createContext,
  Fragment,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

/** Adds or replaces the layer with this id; a null `element` removes it. */
type SetLayer = (id: string, element: ReactElement | null) => void;

export const PortalContext = createContext<SetLayer | null>(null);

/** Renders the content of each Portal after `children`, in the order that they mounted. */
export function PortalHost({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());

  const setLayer = useCallback<SetLayer>((id, element) => {
    setLayers(previousLayers => {
      const nextLayers = new Map(previousLayers);
      if (element) {
        nextLayers.set(id, element);
      } else {
        nextLayers.delete(id);
      }
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      {children}
      {[...layers].map(([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </PortalContext>
  );
}
